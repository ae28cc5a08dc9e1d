import { createStore } from "zustand/vanilla";

/** Holds "active", "background" or, on an iPad under a system prompt or the app switcher, "inactive". */
export function createAppStateStore({ appState }) {
	const store = createStore(() => appState.currentState);
	appState.addEventListener("change", (state) => store.setState(state));
	return store;
}
