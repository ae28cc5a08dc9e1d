import { useState } from "react";
import { showMessage } from "react-native-flash-message";
import { partyName, STATE_LOOKS } from "../constants/reservationLabels.js";
import { dotted } from "../constants/wording.js";
import { useList } from "./useList.js";
import { useToday, useWorkspace } from "./useWorkspace.js";

/** `[date, showDate]` for the day view. Left on today, it turns over at midnight. */
export function useShownDate() {
	const today = useToday();
	const [otherDate, showDate] = useState(null);
	if (otherDate === today) showDate(null);
	return [otherDate ?? today, showDate];
}

/** One day's reservations, kept up to date; undefined until they have arrived. */
export function useReservationsOn(date) {
	return useList(useWorkspace().reservations.on(date)).data?.reservations;
}

/** One form's `save(fields)`, which is safe to call again after a failure. */
export function useReservationSave(reservation) {
	const { reservations } = useWorkspace();
	const [save] = useState(() =>
		reservation.id ? reservations.startEditing(reservation) : reservations.startAdding(),
	);
	return (fields) => save(fields).then(announce);
}

/** A function that moves this reservation to a state. */
export function useReservationMove(reservation) {
	const { reservations } = useWorkspace();
	return (state) => reservations.move(reservation, state).then(announce);
}

// On a long day, the row that changed may be out of sight.
function announce({ reservation, warnings: [warning] }) {
	showMessage({
		type: warning ? "warning" : "success",
		message: dotted(partyName(reservation), STATE_LOOKS[reservation.state].label, warning?.message),
	});
	return reservation;
}
