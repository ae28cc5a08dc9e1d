import { StyleSheet } from "react-native";
import { useHasRoom } from "../../hooks/useTheme.js";
import { useMoney, useTenant } from "../../hooks/useWorkspace.js";
import { FigureCard, UpdatedChip } from "../sales/index.js";
import { Chip, Row } from "../ui/index.js";
import ReportSection from "./ReportSection.jsx";
import { lateDayWords, sectionsOf } from "./sections.js";

const WIDE_ROWS = [
	["sales", "cashingUp", "methods"],
	["unsold", "bestSellers"],
];
const NARROW_ROWS = [["cashingUp", "methods"], ["sales", "unsold"], ["bestSellers"]];

export default function DayReport({ report, updatedAt, isStale }) {
	const money = useMoney();
	const { locale, timezone } = useTenant();
	const rows = useHasRoom(900) ? WIDE_ROWS : NARROW_ROWS;
	const sections = sectionsOf(report);
	const hours = lateDayWords(report, timezone);

	return (
		<>
			{(hours || isStale) && (
				<Row wrap>
					{hours && <Chip icon="moon-outline" label={hours} />}
					{isStale && <UpdatedChip updatedAt={updatedAt} isStale />}
				</Row>
			)}
			<Row gap="md" wrap>
				<FigureCard icon="cash-outline" label="Gross" value={money(report.gross)} />
				<FigureCard icon="wallet-outline" label="Cash taken" value={money(report.byMethod.cash)} />
				<FigureCard
					icon="receipt-outline"
					label="Orders"
					value={report.count.toLocaleString(locale)}
				/>
			</Row>
			{rows.map((names) => (
				<Row key={names[0]} gap="md" style={styles.row}>
					{names.map((name) => (
						<ReportSection key={name} {...sections[name]} />
					))}
				</Row>
			))}
		</>
	);
}

const styles = StyleSheet.create({
	row: { alignItems: "stretch" },
});
