export const STATUS_LOOKS = {
	new: { label: "New", tone: "brand" },
	accepted: { label: "Accepted", tone: "info" },
	preparing: { label: "Preparing", tone: "progress" },
	ready: { label: "Ready", tone: "success" },
	out_for_delivery: { label: "Out for delivery", tone: "muted" },
	collected: { label: "Collected", tone: "muted" },
	completed: { label: "Completed", tone: "muted" },
	rejected: { label: "Rejected", tone: "danger" },
	cancelled: { label: "Cancelled", tone: "danger" },
};

export const LANE_LOOKS = { ...STATUS_LOOKS, out: { label: "Out/Collected", tone: "muted" } };

export const TYPE_LOOKS = {
	delivery: { label: "Delivery", icon: "bicycle-outline" },
	pickup: { label: "Pickup", icon: "bag-handle" },
	dinein: { label: "Dine-in", icon: "restaurant" },
};

export const ALLERGY_LOOK = { label: "Allergy", icon: "warning", tone: "danger" };
export const UNCONFIRMED_LOOK = { label: "Not confirmed", icon: "hourglass", tone: "brand" };

export const PAYMENT_METHOD_LABELS = {
	cash: "Cash",
	card_terminal: "Card terminal",
	other: "Other",
	online: "Online",
};

export const GIVE_MONEY_BACK = "Give back any money taken here.";

/** "Mark #41 paid (Cash)". */
export function paymentName(subject, method) {
	return `Mark ${subject} paid (${PAYMENT_METHOD_LABELS[method]})`;
}

const MOVE_LABELS = {
	accepted: "Accept",
	preparing: "Start preparing",
	ready: "Mark ready",
	out_for_delivery: "Send out",
	collected: "Collected",
	completed: "Complete",
};

const isServed = (type, status) => type === "dinein" && status === "collected";

export function statusLabel(type, status) {
	return isServed(type, status) ? "Served" : STATUS_LOOKS[status]?.label;
}

/** Why a dialog's action no longer fits its order. */
export function updatedElsewhere({ number, type, status }) {
	return `Updated elsewhere: #${number} is now ${statusLabel(type, status).toLowerCase()}.`;
}

/** The words on the button that moves an order of this type to `status`. */
export function moveLabel(type, status) {
	return isServed(type, status) ? "Served" : MOVE_LABELS[status];
}
