import { isForLaterDay } from "@passbell/domain/reservations/day.js";
import { nextStates } from "@passbell/domain/reservations/states.js";
import { useState } from "react";
import { partyName, STATE_LOOKS } from "../constants/reservationLabels.js";
import { dotted } from "../constants/wording.js";
import { useTablet } from "./useTablet.js";
import { useToast } from "./useToast.js";
import { useDayAndTime } from "./useWhen.js";
import { useServerTime, useTimezone, useWorkspace } from "./useWorkspace.js";

/** One form's `save(fields)`. A reservation with no id is added. */
export function useReservationSave(reservation) {
	const { reservations } = useWorkspace();
	const announce = useAnnouncement();
	const [formId] = useState(useTablet().device.newId);

	return async (fields) =>
		announce(
			await (reservation.id
				? reservations.edit(reservation, fields)
				: reservations.add(fields, formId)),
		);
}

/** A function that takes back the move which put a reservation in its state. */
export function useReservationUndo() {
	const { reservations } = useWorkspace();
	const announce = useAnnouncement();
	return (reservation) => reservations.undo(reservation).then(announce);
}

/** The states to offer. A later day's booking can only be cancelled, so it has no `usualState`. */
export function useOfferedStates(reservation) {
	const timezone = useTimezone();
	const isTooEarly = useServerTime((now) => isForLaterDay(reservation, { timezone, now }));
	const [usualState, ...otherStates] = nextStates(reservation);
	return isTooEarly ? { otherStates: ["cancelled"] } : { usualState, otherStates };
}

// The row that changed may be out of sight, and a time without am or pm may have been misread.
function useAnnouncement() {
	const toast = useToast();
	const dayAndTime = useDayAndTime();

	return ({ reservation, warnings }) => {
		const { state, time } = reservation;
		const words = dotted(
			partyName(reservation),
			STATE_LOOKS[state].label,
			state === "booked" && dayAndTime(time),
			...warnings.map(({ message }) => message),
		);
		toast(warnings.length > 0 ? "warning" : "success", words);
		return reservation;
	};
}
