import { useState } from "react";
import { Button } from "../ui/index.js";
import PrintReportDialog from "./PrintReportDialog.jsx";

/** Works offline too, as the printers are in the restaurant. */
export default function PrintReportButton({ report, updatedAt, isStale }) {
	const [isChoosing, setIsChoosing] = useState(false);

	return (
		<>
			<Button
				primary
				icon="print-outline"
				label="Print"
				aria-label="Print day report"
				disabled={!report}
				onPress={() => setIsChoosing(true)}
			/>
			{isChoosing && report && (
				<PrintReportDialog
					report={report}
					updatedAt={updatedAt}
					isStale={isStale}
					onClose={() => setIsChoosing(false)}
				/>
			)}
		</>
	);
}
