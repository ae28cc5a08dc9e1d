import { averageOrderValue } from "@passbell/domain/sales.js";
import { StyleSheet, View } from "react-native";
import { useHasRoom } from "../../hooks/useTheme.js";
import { useMoney, useTenant } from "../../hooks/useWorkspace.js";
import { Caption, Card, IconTile, Row, Text } from "../ui/index.js";

export default function SalesFigures({ gross, count }) {
	const money = useMoney();
	const locale = useTenant((tenant) => tenant.locale);
	const average = averageOrderValue(gross, count);

	return (
		<Row gap="md" wrap>
			<FigureCard icon="cash-outline" label="Gross" value={money(gross)} />
			<FigureCard icon="receipt-outline" label="Orders" value={count.toLocaleString(locale)} />
			<FigureCard icon="pricetag-outline" label="Average order" value={money(average)} />
		</Row>
	);
}

function FigureCard({ icon, label, value }) {
	const isRoomy = useHasRoom(900);

	return (
		<Card
			accessible
			aria-label={`${label}: ${value}`}
			style={[styles.card, isRoomy && styles.third]}
		>
			<Row gap="lg">
				{isRoomy && <IconTile name={icon} />}
				<View>
					<Caption>{label}</Caption>
					<Text size="xxl" weight="bold">
						{value}
					</Text>
				</View>
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	// A long sum widens its card and sends the next one down, so no figure is ever cut.
	card: { flexGrow: 1 },
	third: { minWidth: "32%" },
});
