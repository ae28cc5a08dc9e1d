import { canPrintWith, PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { dotted } from "../../constants/wording.js";
import { usePrintSetup } from "../../hooks/usePrinting.js";
import { Chip, ListRow } from "../ui/index.js";
import { printerLook } from "./wording.js";

/** A printer with its last known status. Children are its buttons. */
export default function PrinterRow({ printer, children }) {
	const { printers, statuses } = usePrintSetup();
	const status = statuses[printer.id];
	const backup = printers.find(({ id }) => id === printer.backupId);
	const look = printerLook(printer);

	return (
		<ListRow
			{...look}
			detail={dotted(
				look.detail,
				printer.columns && `${printer.columns} columns`,
				backup && `Backup: ${backup.name}`,
			)}
			chip={
				<>
					{status && <Chip label={PRINT_STATUSES[status].label} tone={toneOf(status)} />}
					{!printer.columns && status !== "wrongLanguage" && <Chip label="Not tested" />}
				</>
			}
		>
			{children}
		</ListRow>
	);
}

function toneOf(status) {
	if (status === "ready") return "success";
	return canPrintWith(status) ? "brand" : "danger";
}
