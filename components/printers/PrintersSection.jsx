import { newPrinter } from "@passbell/domain/printing/printers.js";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "zustand";
import { usePrinterChecks, usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { Button, Heading, Loading, Page } from "../ui/index.js";
import LocalNetworkHint from "./LocalNetworkHint.jsx";
import NoPrinters from "./NoPrinters.jsx";
import PrinterDialog from "./PrinterDialog.jsx";
import PrinterRow from "./PrinterRow.jsx";
import PrintRules from "./PrintRules.jsx";
import ScanDialog from "./ScanDialog.jsx";
import TestPrintButton from "./TestPrintButton.jsx";

export default function PrintersSection() {
	const { records } = usePrinting();
	const { isRestored, error } = useStore(records);
	const { printers } = usePrintSetup();
	const [edited, setEdited] = useState(null);
	const [isScanning, setIsScanning] = useState(false);
	// Off during an edit, so that the printers are checked afresh after it.
	usePrinterChecks(useIsFocused() && !edited);

	function addBluetoothPrinter(device) {
		setIsScanning(false);
		setEdited(newPrinter({ ...device, connection: "bluetooth", widthMm: 58 }));
	}

	if (!isRestored) return <Loading what="printers" error={error} onRetry={records.restore} />;
	return (
		<Page>
			<Heading title="Printers">
				<Button
					label="Add Bluetooth printer"
					icon="bluetooth"
					onPress={() => setIsScanning(true)}
				/>
				<Button
					primary
					label="Add network printer"
					icon="add"
					onPress={() => setEdited(newPrinter())}
				/>
			</Heading>
			{printers.length === 0 && (
				<NoPrinters advice="Add a receipt printer, then choose it for a rule below." />
			)}
			{printers.map((printer) => (
				<PrinterRow key={printer.id} printer={printer}>
					<TestPrintButton printer={printer} />
					<Button
						label="Edit"
						aria-label={`Edit ${printer.name}`}
						onPress={() => setEdited(printer)}
					/>
				</PrinterRow>
			))}
			<LocalNetworkHint printers={printers} />
			<PrintRules />
			{isScanning && (
				<ScanDialog onPick={addBluetoothPrinter} onClose={() => setIsScanning(false)} />
			)}
			{edited && <PrinterDialog printer={edited} onClose={() => setEdited(null)} />}
		</Page>
	);
}
