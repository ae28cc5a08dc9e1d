import { printersServing, stationsServedBy } from "@passbell/domain/printing/mappings.js";
import { counted } from "../../constants/wording.js";
import { usePrintFacts, usePrinting } from "../../hooks/usePrinting.js";
import { ConfirmDialog } from "../ui/index.js";

export default function DeletePrinterDialog({ printer, onDeleted, onClose }) {
	const { setup } = usePrinting();
	const message = usePrintFacts((facts) => whatDependsOn(printer.id, facts));

	return (
		<ConfirmDialog
			title={`Delete ${printer.name}?`}
			message={message || "No rule or ticket of this restaurant depends on it."}
			confirmLabel="Delete printer"
			onConfirm={() => setup.deletePrinter(printer.id).then(onDeleted)}
			onClose={onClose}
		/>
	);
}

function whatDependsOn(id, facts) {
	const stations = stationsServedBy(id, facts).map((station) =>
		printersServing(station, facts).length === 1
			? `Tickets for “${station}” won’t print here until you choose another printer.`
			: `It is one of the printers for “${station}”.`,
	);
	const backedUp = facts.printers
		.filter(({ backupId }) => backupId === id)
		.map(({ name }) => `${name} will have no backup.`);
	const waiting = facts.jobs.filter((job) => job.printerId === id && job.state === "queued");
	const failing = waiting.length > 0 && `${counted(waiting.length, "waiting ticket")} will fail.`;
	return [...stations, ...backedUp, failing].filter(Boolean).join(" ");
}
