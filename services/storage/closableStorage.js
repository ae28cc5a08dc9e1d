/** The tablet's storage, which after `close` saves nothing more, as if the app had been killed. */
export function createClosableStorage(storage) {
	let isClosed = false;

	return {
		getItem: (key) => storage.getItem(key),

		async setItem(key, value) {
			if (!isClosed) await storage.setItem(key, value);
		},

		close() {
			isClosed = true;
		},
	};
}
