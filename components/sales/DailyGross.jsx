import { formatDate } from "@passbell/domain/time.js";
import { useState } from "react";
import { counted, dotted } from "../../constants/wording.js";
import { useBusinessDay, useMoney } from "../../hooks/useWorkspace.js";
import { Button, Caption, Card, Column, Row, Text } from "../ui/index.js";
import DailyChart from "./DailyChart.jsx";

/** The chart under one day's figures. Thirty bars are each thinner than a finger, hence the arrows. */
export default function DailyGross({ days, style }) {
	const money = useMoney();
	const today = useBusinessDay().date;
	const last = days.length - 1;
	const [chosen, setChosen] = useState(last);
	const { date, gross, count } = days[chosen];
	const dayName = date === today ? "Today" : formatDate(date, "ddd D MMM");

	return (
		<Card gap="lg" style={style}>
			<Row>
				<Column gap="xs" grow>
					<Caption>Daily gross</Caption>
					<Text size="md" weight="bold" accessibilityLiveRegion="polite">
						{dotted(dayName, money(gross), counted(count, "order"))}
					</Text>
				</Column>
				{days.length > 1 && (
					<>
						<Button
							iconOnly
							icon="chevron-back"
							label="Previous day"
							disabled={chosen === 0}
							onPress={() => setChosen(chosen - 1)}
						/>
						<Button
							iconOnly
							icon="chevron-forward"
							label="Next day"
							disabled={chosen === last}
							onPress={() => setChosen(chosen + 1)}
						/>
					</>
				)}
			</Row>
			<DailyChart days={days} chosen={chosen} onChoose={setChosen} />
		</Card>
	);
}
