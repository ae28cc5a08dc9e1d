import isEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";

/**
 * Something that staff must acknowledge or put right. A kind may add fields of its own.
 * @typedef {object} Notice
 * @property {string} kind a key of NOTICE_KINDS, which gives its rank, look and buttons
 * @property {string} id tells it from the others of its kind
 * @property {string} title such as "Order #41 was cancelled"
 * @property {string | null} [detail] why, or what to do
 * @property {string | null} [chip] what must show even if the words are cut short
 * @property {"cancelled" | "warning"} [sound] plays until the notice has gone. The title then also
 *   shows as a notification, so it must not name a customer.
 */

/**
 * Gathers the notices of several stores. Each keeps and saves its own, so none is held twice.
 * @param {{subscribe: Function, getNotices: () => Notice[]}[]} sources
 */
export function createNoticesStore(sources) {
	const gather = () => sources.flatMap((source) => source.getNotices());
	const store = createStore(() => ({ notices: gather() }));

	function follow() {
		const notices = gather();
		if (!isEqual(notices, store.getState().notices)) store.setState({ notices });
	}

	sources.forEach((source) => source.subscribe(follow));
	return store;
}
