import { useState } from "react";
import { StyleSheet } from "react-native";
import { SALES_RANGES } from "../../constants/salesRanges.js";
import { useSales } from "../../hooks/useSales.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { DayChooser, DayReport, PrintReportButton } from "../dayReport/index.js";
import { SalesHeading, SalesReport } from "../sales/index.js";
import { Column, Loading, Page, PillTabs, Row } from "../ui/index.js";

const VIEWS = [...SALES_RANGES, { value: "dayReport", label: "Day report" }];

export default function SalesScreen() {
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
					<Row grow wrap>
						<DayChooser date={reportDate} onChange={setEarlierDate} />
						<PrintReportButton key={reportDate} report={summary} {...age} />
					</Row>
				) : (
					<Column grow>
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

const styles = StyleSheet.create({
	// The periods stay under the finger when longer dates take a second line.
	top: { alignItems: "flex-start" },
});
