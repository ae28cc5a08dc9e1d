/** React Native's AppState, moved by hand. Only the latest run of the app hears it. */
export function createAppState() {
	let onChange = null;

	const appState = {
		currentState: "active",

		addEventListener(_event, listener) {
			onChange = listener;
		},

		moveTo(state) {
			appState.currentState = state;
			onChange?.(state);
		},
	};
	return appState;
}
