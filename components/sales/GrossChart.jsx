import { useState } from "react";
import { counted, dotted } from "../../constants/wording.js";
import { useBusinessDay, useMoney, useTimezone } from "../../hooks/useWorkspace.js";
import { Button, Caption, Card, Column, Row, Text } from "../ui/index.js";
import BarChart from "./BarChart.jsx";
import { dailySeries, hourlySeries } from "./series.js";

/** The chart under one bar's figures. Thirty bars are each thinner than a finger, hence the arrows. */
export default function GrossChart({ summary, style }) {
	const money = useMoney();
	const timezone = useTimezone();
	const today = useBusinessDay().date;
	const { title, unit, bars, firstChosen } = summary.hourly
		? hourlySeries(summary.hourly, timezone)
		: dailySeries(summary.daily, today);

	// By key, as the bars are replaced when the day ends.
	const [tappedKey, setTappedKey] = useState(null);
	const tapped = bars.findIndex(({ key }) => key === tappedKey);
	const chosen = tapped === -1 ? firstChosen : tapped;
	const choose = (position) => setTappedKey(bars[position].key);
	const { name, gross, count } = bars[chosen];

	return (
		<Card gap="lg" style={style}>
			<Row>
				<Column gap="xs" grow>
					<Caption>{title}</Caption>
					<Text size="md" weight="bold" accessibilityLiveRegion="polite">
						{dotted(name, money(gross), counted(count, "order"))}
					</Text>
				</Column>
				<Button
					iconOnly
					icon="chevron-back"
					label={`Previous ${unit}`}
					disabled={chosen === 0}
					onPress={() => choose(chosen - 1)}
				/>
				<Button
					iconOnly
					icon="chevron-forward"
					label={`Next ${unit}`}
					disabled={chosen === bars.length - 1}
					onPress={() => choose(chosen + 1)}
				/>
			</Row>
			<BarChart label={`${title} chart`} bars={bars} chosen={chosen} onChoose={choose} />
		</Card>
	);
}
