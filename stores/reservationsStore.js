import { reservationShape } from "@passbell/domain/api/shapes.js";
import { dayOf } from "@passbell/domain/reservations/day.js";
import { addDays, localDate, MINUTE } from "@passbell/domain/time.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { MOVE_LOOKS, partyName, STATE_LOOKS } from "../constants/reservationLabels.js";
import { asManyAsFit } from "./cacheLimit.js";

const KEY = ["reservations"];
const MAX_CACHED_CHARACTERS = 400_000;
const UNDO_OFFERED_FOR = MINUTE;

const dayShape = v.object({
	date: v.string(),
	reservations: v.array(reservationShape),
	neighbours: v.optional(v.array(reservationShape)),
});

/**
 * Today is always held, and so is tomorrow, for a tablet that is offline at midnight.
 * - `lastMove`: for a minute, the reply to this tablet's latest change of state.
 */
export function createReservationsStore({ request, lists, write, clock, serverClock, tenant }) {
	const store = createStore(() => ({ lastMove: null }));
	const timezone = () => tenant.getState().tenant.timezone;

	/** One day's list, of `{date, reservations, neighbours}`. */
	const on = (date) =>
		lists.define({
			key: [...KEY, date],
			follows: ["reservations"],
			fetch: async () => ({ date, ...(await request("listReservations", { query: { date } })) }),
		});

	function todayAndTomorrow() {
		const today = localDate(serverClock.now(), timezone());
		return [on(today), on(addDays(today, 1))];
	}

	/** Whole days only, since part of a day would show held tables as free. */
	function toSaved() {
		const days = todayAndTomorrow().flatMap((list) => list.read() ?? []);
		return { data: asManyAsFit(days, MAX_CACHED_CHARACTERS) };
	}

	function show(reply) {
		const saved = reply.reservation;
		lists.show(KEY, ({ date, reservations, neighbours }) => {
			const others = [...reservations, ...neighbours].filter(({ id }) => id !== saved.id);
			return { date, ...dayOf(date, [...others, saved], timezone()) };
		});
		return reply;
	}

	function change({ id }, name, body) {
		return write({ name, call: "changeReservation", subjectId: id, body }).then(show);
	}

	function offerUndo(lastMove) {
		store.setState({ lastMove });
		clock.after(UNDO_OFFERED_FOR, () => {
			if (store.getState().lastMove === lastMove) store.setState({ lastMove: null });
		});
	}

	lists.hold(() => todayAndTomorrow().map((list) => list.query));
	lists.keepCopy(KEY, {
		shape: v.object({ data: v.nullable(v.array(dayShape)) }),
		toSaved,
		restore: ({ data }) => data?.forEach((day) => on(day.date).restore({ neighbours: [], ...day })),
	});

	return {
		...store,
		on,

		/** The list of those that match a search, from today onward. */
		matching: (q) =>
			lists.define({
				key: ["reservationSearch", q],
				follows: ["reservations"],
				fetch: async () => (await request("searchReservations", { body: { q } })).reservations,
			}),

		move: (reservation, state) =>
			change(reservation, markAs(reservation, state), { state }).then(offerUndo),

		// Each of these resolves to `{reservation, warnings}`.
		async undo(reservation) {
			const { id, state } = reservation;
			const name = `${MOVE_LOOKS[state].undoLabel} for ${partyName(reservation)}`;
			const reply = await write({
				name,
				call: "undoReservationMove",
				subjectId: id,
				body: { state },
			});
			if (store.getState().lastMove?.reservation.id === id) store.setState({ lastMove: null });
			return show(reply);
		},

		/** Sends only the fields that differ, so another tablet's edit of the rest stands. */
		edit(original, fields) {
			const changed = Object.entries(fields).filter(([name, value]) => value !== original[name]);
			return change(
				original,
				`Save the changes for ${partyName(original)}`,
				Object.fromEntries(changed),
			);
		},

		/** @param formId the same for each attempt from one form, so that only the last has a notice */
		add(fields, formId) {
			const name = `Add a ${fields.kind === "walkin" ? "walk-in" : "booking"} for ${partyName(fields)}`;
			return write({ name, call: "addReservation", subjectId: formId, body: fields }).then(show);
		},
	};
}

function markAs(reservation, state) {
	return `Mark ${partyName(reservation)} as ${STATE_LOOKS[state].label.toLowerCase()}`;
}
