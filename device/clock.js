/** The system clock. `after` and `every` return a function that cancels the timer. */
export const clock = {
	now: () => Date.now(),

	after(milliseconds, action) {
		const timer = setTimeout(action, milliseconds);
		return () => clearTimeout(timer);
	},

	every(milliseconds, action) {
		const timer = setInterval(action, milliseconds);
		return () => clearInterval(timer);
	},
};
