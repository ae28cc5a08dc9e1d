import { useState } from "react";
import { usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { useToast } from "../../hooks/useToast.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Choices, Dialog } from "../ui/index.js";
import PrinterChoice from "./PrinterChoice.jsx";

const LAYOUT_OPTIONS = [
	{ value: "kitchen", label: "Kitchen ticket" },
	{ value: "receipt", label: "Receipt" },
];

/** Works offline too, as the printers are in the restaurant. */
export default function ReprintButton({ order }) {
	const [isChoosing, setIsChoosing] = useState(false);
	// A copy printed far from the kitchen would pass for the ticket that the kitchen is owed.
	if (!useWorkspace().isWatching) return null;

	return (
		<>
			<Button label="Reprint" icon="print-outline" onPress={() => setIsChoosing(true)} />
			{isChoosing && <ReprintDialog order={order} onClose={() => setIsChoosing(false)} />}
		</>
	);
}

function ReprintDialog({ order, onClose }) {
	const { reprintOrder } = usePrinting();
	const { printers } = usePrintSetup();
	const toast = useToast();
	const [layout, setLayout] = useState("kitchen");

	function reprintOn(printer) {
		onClose();
		reprintOrder(order, printer.id, layout);
		toast("success", `Sending #${order.number} to ${printer.name}`);
	}

	return (
		<Dialog title={`Reprint #${order.number}`} onClose={onClose}>
			{printers.length > 0 && (
				<Choices label="Layout" options={LAYOUT_OPTIONS} value={layout} onChange={setLayout} />
			)}
			<PrinterChoice onPrint={reprintOn} />
		</Dialog>
	);
}
