import { reservationShape } from "@passbell/domain/api/shapes.js";
import { addDays, localDate } from "@passbell/domain/time.js";
import * as v from "valibot";
import { partyName, STATE_LOOKS } from "../constants/reservationLabels.js";
import { asManyAsFit } from "./cacheLimit.js";

const KEY = ["reservations"];
const MAX_CACHED_CHARACTERS = 400_000;

const dayShape = v.object({ date: v.string(), reservations: v.array(reservationShape) });

/** Today is always held, and so is tomorrow, for a tablet that is offline at midnight. */
export function createReservationsStore({ request, lists, write, serverClock, tenant }) {
	const dateOf = (instant) => localDate(instant, tenant.getState().tenant.timezone);

	/** One day's list, of `{date, reservations}`. */
	const on = (date) =>
		lists.define({
			key: [...KEY, date],
			follows: ["reservations"],
			fetch: async () => ({ date, ...(await request("listReservations", { query: { date } })) }),
		});

	function todayAndTomorrow() {
		const today = dateOf(serverClock.now());
		return [on(today), on(addDays(today, 1))];
	}

	/** Whole days only, since part of a day would show held tables as free. */
	function toSaved() {
		const days = todayAndTomorrow().flatMap((list) => list.read() ?? []);
		return { data: asManyAsFit(days, MAX_CACHED_CHARACTERS) };
	}

	function show(reply) {
		const saved = reply.reservation;
		lists.show(KEY, ({ date, reservations }) => {
			const others = reservations.filter(({ id }) => id !== saved.id);
			return { date, reservations: date === dateOf(saved.time) ? [...others, saved] : others };
		});
		return reply;
	}

	function change({ id }, name, body) {
		return write({ name, call: "changeReservation", subjectId: id, body }).then(show);
	}

	lists.hold(() => todayAndTomorrow().map((list) => list.query));
	lists.keepCopy(KEY, {
		shape: v.object({ data: v.nullable(v.array(dayShape)) }),
		toSaved,
		restore: ({ data }) => data?.forEach((day) => on(day.date).restore(day)),
	});

	return {
		on,

		// Each write resolves to `{reservation, warnings}`.
		move(reservation, state) {
			const name = `Mark ${partyName(reservation)} as ${STATE_LOOKS[state].label.toLowerCase()}`;
			return change(reservation, name, { state });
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
