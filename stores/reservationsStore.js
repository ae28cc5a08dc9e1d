import { addDays, localDate } from "@passbell/domain/time.js";
import * as v from "valibot";
import { reservationShape } from "../services/api/reservationsApi.js";
import { startAdding, startEditing } from "../services/reservationWrites.js";
import { asManyAsFit } from "./cacheLimit.js";
import { createMirrorStore, mirrorCache } from "./mirrorStore.js";

const MAX_CACHED_CHARACTERS = 400_000;

/** Whole days only, since part of a day would show held tables as free. */
export const RESERVATIONS_CACHE = {
	...mirrorCache(v.array(v.object({ date: v.string(), reservations: v.array(reservationShape) }))),
	toSaved: ({ data }) => ({ data: data && asManyAsFit(data, MAX_CACHED_CHARACTERS) }),
};

/**
 * `data` is a list of `{date, reservations}`: today, tomorrow (for a tablet that is offline at
 * midnight) and each day that a screen follows.
 */
export function createReservationsStore({ api, watch, serverClock, tenant, newId }) {
	const mirror = createMirrorStore({ watch, revision: "reservations", fetch: fetchDays });
	const followers = new Set();
	const dateOf = (instant) => localDate(instant, tenant.getState().tenant.timezone);
	let fetchedDates = [];

	function wantedDates() {
		const today = dateOf(serverClock.now());
		const followedDates = [...followers].map(({ date }) => date);
		return [...new Set([today, addDays(today, 1), ...followedDates])];
	}

	function fetchDays() {
		fetchedDates = wantedDates();
		const fetchDay = async (date) => ({ date, reservations: await api.fetchDay(date) });
		return Promise.all(fetchedDates.map(fetchDay));
	}

	function refreshIfDayIsMissing() {
		if (wantedDates().some((date) => !fetchedDates.includes(date))) mirror.refresh();
	}

	function show(reply) {
		const saved = reply.reservation;
		const days = (mirror.getState().data ?? []).map(({ date, reservations }) => {
			const others = reservations.filter(({ id }) => id !== saved.id);
			return { date, reservations: date === dateOf(saved.time) ? [...others, saved] : others };
		});
		mirror.receive(days);
		return reply;
	}

	const showingEach = (save) => (fields) => save(fields).then(show);

	// Midnight moves no revision.
	watch.on("update", refreshIfDayIsMissing);

	return {
		...mirror,

		/** Keeps a day up to date, until the returned function is called. */
		follow(date) {
			const follower = { date };
			followers.add(follower);
			refreshIfDayIsMissing();
			return () => followers.delete(follower);
		},

		move: (reservation, state) => api.change(reservation.id, { state }).then(show),

		/** These two give one form's `save(fields)`, which resolves to `{reservation, warnings}`. */
		startAdding: () => showingEach(startAdding(api, newId())),
		startEditing: (reservation) => showingEach(startEditing(api, reservation)),
	};
}
