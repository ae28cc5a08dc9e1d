import { useState } from "react";
import { StyleSheet } from "react-native";
import { SALES_RANGES } from "../../constants/salesRanges.js";
import { useSales } from "../../hooks/useSales.js";
import { SalesHeading, SalesReport } from "../sales/index.js";
import { Column, Loading, Page, PillTabs, Row } from "../ui/index.js";

export default function SalesScreen() {
	const [range, setRange] = useState("7d");
	const { summary, updatedAt, error, refresh } = useSales(range);

	return (
		<Page>
			<Row style={styles.top}>
				<Column grow>
					<SalesHeading summary={summary} updatedAt={updatedAt} error={error} />
				</Column>
				<PillTabs label="Period" options={SALES_RANGES} value={range} onChange={setRange} />
			</Row>
			{summary ? (
				<SalesReport key={range} summary={summary} />
			) : (
				<Loading what="sales" error={error} onRetry={refresh} />
			)}
		</Page>
	);
}

const styles = StyleSheet.create({
	// The periods stay under the finger when longer dates take a second line.
	top: { alignItems: "flex-start" },
});
