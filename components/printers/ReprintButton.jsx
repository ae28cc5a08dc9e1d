import { useState } from "react";
import { showMessage } from "react-native-flash-message";
import { usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { Button, Column, Dialog } from "../ui/index.js";
import NoPrinters from "./NoPrinters.jsx";
import PrinterRow from "./PrinterRow.jsx";

/** Works offline too, as the printers are in the restaurant. */
export default function ReprintButton({ order }) {
	const { reprintOrder } = usePrinting();
	const { printers } = usePrintSetup();
	const [isChoosing, setIsChoosing] = useState(false);

	function reprintOn(printer) {
		setIsChoosing(false);
		reprintOrder(order, printer.id);
		showMessage({ type: "success", message: `Sending #${order.number} to ${printer.name}` });
	}

	return (
		<>
			<Button label="Reprint" icon="print-outline" onPress={() => setIsChoosing(true)} />
			{isChoosing && (
				<Dialog title={`Reprint #${order.number}`} onClose={() => setIsChoosing(false)}>
					<Column>
						{printers.length === 0 && <NoPrinters />}
						{printers.map((printer) => (
							<PrinterRow key={printer.id} printer={printer}>
								<Button
									label="Print"
									icon="print-outline"
									tone="brand"
									aria-label={`Print on ${printer.name}`}
									onPress={() => reprintOn(printer)}
								/>
							</PrinterRow>
						))}
					</Column>
				</Dialog>
			)}
		</>
	);
}
