import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import { printersServing } from "@passbell/domain/printing/mappings.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";

export const TRIGGER_LOOKS = {
	on_new: { label: "On new", icon: "flash-outline" },
	on_accept: { label: "On accept", icon: "checkmark-circle-outline" },
};

export const PROGRESS_LOOKS = {
	printed: { label: "Printed", tone: "muted" },
	printing: { label: "Printing", tone: "muted" },
	retrying: { label: "Retrying", tone: "brand" },
	overdue: { label: "Not printed", tone: "danger" },
	failed: { label: "Print failed", tone: "danger" },
};

/** A printer's `icon`, `title` and `detail` in a list. */
export function printerLook({ name, connection, host, port, widthMm }) {
	const isNetwork = connection === "tcp";
	return {
		icon: isNetwork ? "wifi" : "bluetooth",
		title: name,
		detail: dotted(isNetwork ? `${typedHost(host)}:${port}` : "Bluetooth", `${widthMm} mm`),
	};
}

/** An IPv6 address is written in brackets. */
export function typedHost(host) {
	return host.includes(":") ? `[${host}]` : host;
}

export function ruleTitle({ trigger, orderTypes, copies }) {
	const types = ORDER_TYPES.filter((type) => orderTypes.includes(type));
	const typeNames = types.map((type) => TYPE_LOOKS[type].label.toLowerCase()).join(", ");
	return dotted(
		TRIGGER_LOOKS[trigger].label,
		types.length === ORDER_TYPES.length ? "all orders" : typeNames,
		counted(copies, "copy", "copies"),
	);
}

export function troubleTitle({ orderNumber, ticket }) {
	return ticket?.kind === "cancellation"
		? `Cancellation slip for #${orderNumber}`
		: `Ticket for #${orderNumber}`;
}

/** The printer that tried the ticket or, if another tablet tried, this one's for that station. */
export function troublePrinter({ job, ticket }, setup) {
	if (job) return setup.printers.find(({ id }) => id === job.printerId);
	return printersServing(stationOf(ticket), setup)[0];
}

/** Where it should have printed and, if this tablet tried, why it didn't. */
export function troubleCause(trouble, setup) {
	const place =
		troublePrinter(trouble, setup)?.name ?? (trouble.ticket && stationOf(trouble.ticket));
	return [place, PRINT_STATUSES[trouble.job?.lastError]?.label].filter(Boolean).join(": ");
}
