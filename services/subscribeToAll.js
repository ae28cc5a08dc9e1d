/** Calls `listener` when any of the stores changes. Returns a function that ends this. */
export function subscribeToAll(stores, listener) {
	const unsubscribes = stores.map((store) => store.subscribe(listener));
	return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
