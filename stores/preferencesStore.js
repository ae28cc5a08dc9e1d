import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { PALETTES, TEXT_SCALES } from "../constants/theme.js";
import { createSavedValue } from "../services/storage/savedValue.js";

const preferencesShape = v.object({
	mode: v.picklist(Object.keys(PALETTES)),
	textSize: v.picklist(Object.keys(TEXT_SCALES)),
	isSoundOn: v.boolean(),
});

/** This tablet's own choices, which outlast every sign-out. */
export function createPreferencesStore(device) {
	const saved = createSavedValue(device, "preferences", preferencesShape);
	const store = createStore(() => ({ mode: "dark", textSize: "standard", isSoundOn: true }));

	return {
		...store,

		async restore() {
			store.setState({ ...(await saved.load()) });
		},

		async change(preferences) {
			store.setState(preferences);
			await saved.save(store.getState());
		},
	};
}
