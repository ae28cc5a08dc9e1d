// How a trouble from `troublesOf` reads. It shows on the lock screen, so it names no customer.
import { layoutOfPrintout } from "./layouts.js";
import { printersFor, printersServing } from "./mappings.js";
import { isStranded } from "./progress.js";
import { stationOf } from "./stations.js";
import { PRINT_STATUSES } from "./status.js";

export function troubleTitle(trouble) {
	const { orderNumber, ticket } = trouble;
	if (layoutOfPrintout(trouble) === "receipt") return `Receipt for #${orderNumber}`;
	if (layoutOfPrintout(trouble) === "change") return `Change slip for #${orderNumber}`;
	return ticket?.kind === "cancellation"
		? `Cancellation slip for #${orderNumber}`
		: `Ticket for #${orderNumber}`;
}

/** The printer that tried the ticket or, if another tablet tried, this one's for that station. */
export function troublePrinter({ job, ticket }, facts) {
	if (job) return facts.printers.find(({ id }) => id === job.printerId);
	if (ticket.printer) return printersFor(ticket, facts, facts.deviceId)[0];
	return printersServing(stationOf(ticket), facts)[0];
}

/** Where it should have printed and, if this tablet knows, why it didn't. */
export function troubleCause(trouble, facts) {
	const { ticket } = trouble;
	const printer = troublePrinter(trouble, facts) ?? ticket?.printer;
	const place = printer?.name ?? (ticket && stationOf(ticket));
	return [place, troubleStatus(trouble, facts)?.label].filter(Boolean).join(": ");
}

/** Its entry in PRINT_STATUSES, if this tablet knows what is wrong. */
export function troubleStatus({ job, ticket }, facts) {
	if (job) return PRINT_STATUSES[job.lastError];
	return isStranded(ticket, facts) ? PRINT_STATUSES.printerDeleted : undefined;
}
