export function wait(clock, milliseconds) {
	return new Promise((resolve) => clock.after(milliseconds, resolve));
}
