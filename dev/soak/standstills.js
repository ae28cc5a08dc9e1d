const TICK = 20;
const LATE_AFTER = 50;

/**
 * Every link's relay is in this process, so nothing passes while a busy machine keeps it waiting.
 * Returns a list that grows by a `{from, to}` each time.
 */
export function collectStandstills() {
	const standstills = [];
	let dueAt = Date.now() + TICK;
	setInterval(() => {
		const now = Date.now();
		if (now - dueAt > LATE_AFTER) standstills.push({ from: dueAt, to: now });
		dueAt = now + TICK;
	}, TICK).unref();
	return standstills;
}
