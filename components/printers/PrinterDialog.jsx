import {
	DEFAULT_PORT,
	networkAddress,
	PRINTER_FORM_SCHEMAS,
} from "@passbell/domain/printing/printers.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { usePrinting } from "../../hooks/usePrinting.js";
import { useYupForm } from "../../hooks/useYupForm.js";
import { Button, FormDialog } from "../ui/index.js";
import DeletePrinterDialog from "./DeletePrinterDialog.jsx";
import PrinterFields from "./PrinterFields.jsx";
import { typedHost } from "./wording.js";

/** @param props.printer a saved printer, or one from `newPrinter` */
export default function PrinterDialog({ printer, onClose }) {
	const { setup } = usePrinting();
	const [isAskingToDelete, setIsAskingToDelete] = useState(false);
	const { id, name, connection, host, port, widthMm, characterSet, buzzer, backupId } = printer;
	const isNetwork = connection === "tcp";
	const typedAddress = isNetwork && {
		host: typedHost(host ?? ""),
		port: String(port ?? DEFAULT_PORT),
	};

	const form = useYupForm({
		schema: PRINTER_FORM_SCHEMAS[connection],
		defaultValues: { name, widthMm, characterSet, buzzer, backupId, ...typedAddress },
		async onSubmit(values) {
			await setup.savePrinter({ ...printer, ...values, ...(isNetwork && networkAddress(values)) });
			onClose();
		},
	});

	const deleteButton = id && (
		<Button
			label="Delete"
			icon="trash-outline"
			tone="danger"
			onPress={() => setIsAskingToDelete(true)}
			style={styles.apart}
		/>
	);

	return (
		<>
			<FormDialog
				title={id ? `Edit ${name}` : `Add ${isNetwork ? "network" : "Bluetooth"} printer`}
				width={820}
				form={form}
				submitLabel="Save"
				actions={deleteButton}
				onClose={onClose}
			>
				<PrinterFields control={form.control} printer={printer} />
			</FormDialog>
			{isAskingToDelete && (
				<DeletePrinterDialog
					printer={printer}
					onDeleted={onClose}
					onClose={() => setIsAskingToDelete(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	apart: { marginRight: "auto" },
});
