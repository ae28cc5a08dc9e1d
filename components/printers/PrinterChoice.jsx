import { usePrintSetup } from "../../hooks/usePrinting.js";
import { Button, Column } from "../ui/index.js";
import NoPrinters from "./NoPrinters.jsx";
import PrinterRow from "./PrinterRow.jsx";

/**
 * This tablet's printers, each with a Print button.
 * @param [props.busyId] the printer that is printing, during which none takes a tap
 */
export default function PrinterChoice({ busyId = null, onPrint }) {
	const { printers } = usePrintSetup();
	if (printers.length === 0) return <NoPrinters />;

	return (
		<Column>
			{printers.map((printer) => (
				<PrinterRow key={printer.id} printer={printer}>
					<Button
						label="Print"
						icon="print-outline"
						tone="brand"
						aria-label={`Print on ${printer.name}`}
						busy={printer.id === busyId}
						disabled={busyId !== null}
						onPress={() => onPrint(printer)}
					/>
				</PrinterRow>
			))}
		</Column>
	);
}
