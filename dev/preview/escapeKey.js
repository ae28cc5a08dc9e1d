/** The Escape key as Android's back button: the newest listener that returns true takes it. */
export function createEscapeKey() {
	const listeners = new Set();

	window.addEventListener("keyup", ({ key }) => {
		if (key === "Escape") [...listeners].reverse().some((listener) => listener());
	});

	return {
		addEventListener(_event, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
	};
}
