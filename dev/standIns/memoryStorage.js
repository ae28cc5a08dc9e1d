/** AsyncStorage's calls on a Map, which `items` lays open. */
export function createMemoryStorage(items = new Map()) {
	return {
		items,
		getItem: async (key) => items.get(key) ?? null,
		getAllKeys: async () => [...items.keys()],

		async setItem(key, value) {
			items.set(key, value);
		},

		async removeItem(key) {
			items.delete(key);
		},
	};
}
