import { SECOND } from "@passbell/domain/time.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";

export const SERVER_CLOCK_CACHE = {
	shape: v.object({ offset: v.number() }),
	toSaved: ({ offset }) => ({ offset }),
};

/** The server's time, since the tablet's may be wrong. Timers on screen follow `shownTime`. */
export function createServerClockStore({ watch, clock }) {
	const store = createStore(() => ({ offset: 0, shownTime: clock.now() }));
	const now = () => clock.now() + store.getState().offset;
	const tick = () => store.setState({ shownTime: now() });

	watch.on("update", (update) => {
		const serverTime = Date.parse(update.serverTime);
		// A smaller gap is network delay, and following it would make the timers stutter.
		if (Math.abs(serverTime - now()) < SECOND / 2) return;
		store.setState({ offset: serverTime - clock.now(), shownTime: serverTime });
	});

	return { ...store, now, tick };
}
