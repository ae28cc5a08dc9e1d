/** AsyncStorage's calls on one named part of localStorage. */
export function createBrowserStorage(name) {
	const prefix = `${name}/`;
	return {
		getItem: async (key) => localStorage.getItem(prefix + key),
		setItem: async (key, value) => localStorage.setItem(prefix + key, value),
		removeItem: async (key) => localStorage.removeItem(prefix + key),

		async getAllKeys() {
			const ownKeys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
			return ownKeys.map((key) => key.slice(prefix.length));
		},
	};
}
