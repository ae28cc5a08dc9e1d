import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import { isReceiptRule } from "@passbell/domain/printing/layouts.js";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";

export const TRIGGER_LOOKS = {
	on_new: { label: "On new", icon: "flash-outline" },
	on_accept: { label: "On accept", icon: "checkmark-circle-outline" },
};

export const PROGRESS_LOOKS = {
	printed: { label: "Printed", tone: "muted", isGoodNews: true },
	printing: { label: "Printing", tone: "muted", isGoodNews: true },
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

export function ruleTitle(rule) {
	const { trigger, orderTypes, copies } = rule;
	const types = ORDER_TYPES.filter((type) => orderTypes.includes(type));
	const typeNames = types.map((type) => TYPE_LOOKS[type].label.toLowerCase()).join(", ");
	return dotted(
		TRIGGER_LOOKS[trigger].label,
		types.length === ORDER_TYPES.length ? "all orders" : typeNames,
		isReceiptRule(rule) ? counted(copies, "receipt") : counted(copies, "copy", "copies"),
	);
}

/** Null for a rule that prints every item. */
export function ruleItems(rule) {
	const { categories = [] } = rule;
	return categories.length > 0 && !isReceiptRule(rule)
		? `Categories: ${categories.join(", ")}`
		: null;
}
