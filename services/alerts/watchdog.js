import { gapBetween, MINUTE, SECOND } from "@passbell/domain/time.js";
import { NOT_WATCHING } from "./messages.js";

const WARN_AFTER = 3 * MINUTE;
const POSTPONE_EVERY = 30 * SECOND;

/**
 * Leaves a warning with the system, and postpones it for as long as polls are answered. It fires
 * whatever stopped them: a crash, a restart, a suspended app or a server out of reach.
 * Returns a function that stops postponing.
 */
export function startWatchdog({ clock, notifier, watch }) {
	let postponedAt;

	function postpone() {
		postponedAt = clock.now();
		notifier.repeat(NOT_WATCHING, WARN_AFTER);
		notifier.dismiss(NOT_WATCHING.id);
	}

	postpone();
	return watch.on("update", () => {
		if (gapBetween(postponedAt, clock.now()) >= POSTPONE_EVERY) postpone();
	});
}
