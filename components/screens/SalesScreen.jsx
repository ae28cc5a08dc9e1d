import { useState } from "react";
import { StyleSheet } from "react-native";
import { SALES_RANGES } from "../../constants/salesRanges.js";
import { useSales } from "../../hooks/useSales.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { DayChooser, DayReport, PrintReportButton } from "../dayReport/index.js";
import { SalesHeading, SalesReport } from "../sales/index.js";
import { Column, Loading, Page, PillTabs, Row } from "../ui/index.js";

const VIEWS = [...SALES_RANGES, { value: "dayReport", label: "Day report" }];

export default function SalesScreen() {
	const styles = useStyles(createStyles);
	const { salesByRange, dayReportOn } = useWorkspace();
	const [view, setView] = useState("7d");
	const [earlierDate, setEarlierDate] = useState(null);
	const isReport = view === "dayReport";
	const { summary, error, refresh, ...age } = useSales(
		isReport ? dayReportOn(earlierDate) : salesByRange[view],
	);
	// Offline, the copy that was kept for today may be an earlier day's.
	const reportDate = summary?.date ?? earlierDate;

	function show(chosenView) {
		setView(chosenView);
		setEarlierDate(null);
	}

	return (
		<Page>
			<Row style={styles.top}>
				{isReport ? (
					<Row wrap style={styles.beside}>
						<DayChooser date={reportDate} onChange={setEarlierDate} />
						<PrintReportButton key={reportDate} report={summary} {...age} />
					</Row>
				) : (
					<Column style={styles.beside}>
						<SalesHeading summary={summary} {...age} />
					</Column>
				)}
				<PillTabs label="Period" options={VIEWS} value={view} onChange={show} />
			</Row>
			{summary && isReport && <DayReport report={summary} {...age} />}
			{summary && !isReport && <SalesReport key={view} summary={summary} />}
			{!summary && (
				<Loading what={isReport ? "the day report" : "sales"} error={error} onRetry={refresh} />
			)}
		</Page>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		// Reversed, so that the periods stay at the top and under the finger, whatever else wraps.
		top: { flexWrap: "wrap-reverse", alignItems: "flex-end" },
		beside: { flexGrow: 1, flexBasis: scaled(370) },
	});
