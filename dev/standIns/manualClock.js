import FakeTimers from "@sinonjs/fake-timers";

/** A clock that stands still until `advance` moves it, running each timer on the way. */
export function createManualClock(startAt) {
	const timers = FakeTimers.createClock(new Date(startAt));

	return {
		now: () => timers.now,
		advance: (milliseconds) => timers.tickAsync(milliseconds),

		/** Moves on in one step, and runs each timer that is then due once. Quick over a long wait. */
		async skip(milliseconds) {
			timers.jump(milliseconds);
			await timers.tickAsync(0);
		},

		/** Changes the time without running any timer, as setting a tablet's clock does. */
		set: (instant) => timers.setSystemTime(new Date(instant)),

		after(milliseconds, action) {
			const timer = timers.setTimeout(action, milliseconds);
			return () => timers.clearTimeout(timer);
		},

		every(milliseconds, action) {
			const timer = timers.setInterval(action, milliseconds);
			return () => timers.clearInterval(timer);
		},
	};
}
