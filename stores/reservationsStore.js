import { addDays, localDate } from "@passbell/domain/time.js";
import * as v from "valibot";
import { reservationShape } from "../services/api/reservationsApi.js";
import { startAdding, startEditing } from "../services/reservationWrites.js";
import { asManyAsFit } from "./cacheLimit.js";

const KEY = ["reservations"];
const MAX_CACHED_CHARACTERS = 400_000;

const dayShape = v.object({ date: v.string(), reservations: v.array(reservationShape) });

/** Today is always held, and so is tomorrow, for a tablet that is offline at midnight. */
export function createReservationsStore({ api, lists, serverClock, tenant, newId }) {
	const dateOf = (instant) => localDate(instant, tenant.getState().tenant.timezone);

	/** One day's list, of `{date, reservations}`. */
	const on = (date) =>
		lists.define({
			key: [...KEY, date],
			follows: ["reservations"],
			fetch: async () => ({ date, reservations: await api.fetchDay(date) }),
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

	const showingEach = (save) => (fields) => save(fields).then(show);

	lists.hold(() => todayAndTomorrow().map((list) => list.query));
	lists.keepCopy(KEY, {
		shape: v.object({ data: v.nullable(v.array(dayShape)) }),
		toSaved,
		restore: ({ data }) => data?.forEach((day) => on(day.date).restore(day)),
	});

	return {
		on,
		move: (reservation, state) => api.change(reservation.id, { state }).then(show),

		/** These two give one form's `save(fields)`, which resolves to `{reservation, warnings}`. */
		startAdding: () => showingEach(startAdding(api, newId())),
		startEditing: (reservation) => showingEach(startEditing(api, reservation)),
	};
}
