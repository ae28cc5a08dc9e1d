import { createStore } from "zustand/vanilla";

/** Holds "active", "background", or "inactive" under an iPad's prompts and app switcher. */
export function createAppStateStore({ appState }) {
	const store = createStore(() => appState.currentState);
	appState.addEventListener("change", (state) => store.setState(state));

	return { ...store, isOpen: () => store.getState() !== "background" };
}
