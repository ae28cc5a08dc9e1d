import * as SecureStore from "expo-secure-store";

// With the default setting, a background task cannot read the token while an iPad is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
	getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
