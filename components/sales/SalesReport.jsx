import { StyleSheet } from "react-native";
import { useHasRoom } from "../../hooks/useTheme.js";
import { Card, Column, EmptyState } from "../ui/index.js";
import GrossChart from "./GrossChart.jsx";
import SalesFigures from "./SalesFigures.jsx";
import TypeSplit from "./TypeSplit.jsx";

export default function SalesReport({ summary }) {
	const isSideBySide = useHasRoom(900);

	return (
		<>
			<SalesFigures gross={summary.gross} count={summary.count} />
			{summary.count === 0 ? (
				<NoSales dayCount={summary.daily.length} />
			) : (
				<Column gap="md" style={[styles.fill, isSideBySide && styles.sideBySide]}>
					<GrossChart summary={summary} style={isSideBySide ? styles.wide : styles.fill} />
					<TypeSplit summary={summary} style={isSideBySide && styles.narrow} />
				</Column>
			)}
		</>
	);
}

function NoSales({ dayCount }) {
	return (
		<Card style={styles.fill}>
			<EmptyState
				icon="stats-chart-outline"
				title={dayCount === 1 ? "No sales yet today" : `No sales in the last ${dayCount} days`}
				message="An order counts here as soon as it is accepted."
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	fill: { flexGrow: 1 },
	sideBySide: { flexDirection: "row" },
	wide: { flex: 2 },
	narrow: { flex: 1 },
});
