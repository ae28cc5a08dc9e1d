export const STATE_LOOKS = {
	booked: { label: "Booked", tone: "brand" },
	seated: { label: "Seated", tone: "info" },
	completed: { label: "Completed", tone: "muted" },
	cancelled: { label: "Cancelled", tone: "danger" },
	no_show: { label: "No-show", tone: "danger" },
};

/** The button or swipe that moves a reservation to each state. */
export const MOVE_LOOKS = {
	seated: { label: "Seat", undoLabel: "Undo seating", icon: "restaurant", tone: "info" },
	completed: {
		label: "Complete",
		undoLabel: "Undo completion",
		icon: "checkmark-done",
		tone: "success",
	},
	cancelled: {
		label: "Cancel booking",
		undoLabel: "Undo cancellation",
		icon: "close-circle",
		tone: "danger",
	},
	no_show: { label: "No-show", undoLabel: "Undo no-show", icon: "person-remove", tone: "brand" },
};

export const KIND_LOOKS = {
	booking: { title: "Bookings", empty: "No bookings" },
	walkin: { title: "Walk-ins", empty: "No walk-ins" },
};

export function partyName({ name, partySize }) {
	return name ?? `Party of ${partySize}`;
}
