import { useState } from "react";
import { partyName, STATE_LOOKS } from "../constants/reservationLabels.js";
import { dotted } from "../constants/wording.js";
import { useList } from "./useList.js";
import { useTablet } from "./useTablet.js";
import { useToast } from "./useToast.js";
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

/** A function that moves this reservation to a state. */
export function useReservationMove(reservation) {
	const { reservations } = useWorkspace();
	const announce = useAnnouncement();
	return (state) => reservations.move(reservation, state).then(announce);
}

// On a long day, the row that changed may be out of sight.
function useAnnouncement() {
	const toast = useToast();

	return ({ reservation, warnings: [warning] }) => {
		const words = dotted(
			partyName(reservation),
			STATE_LOOKS[reservation.state].label,
			warning?.message,
		);
		toast(warning ? "warning" : "success", words);
		return reservation;
	};
}
