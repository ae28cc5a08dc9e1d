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
 * A source is asked again only when its own `subscribe` fires, which must cover all that it reads.
 * @param {{subscribe: Function, getNotices: () => Notice[]}[]} sources
 */
export function createNoticesStore(sources) {
	const bySource = new Map(sources.map((source) => [source, source.getNotices()]));
	const gather = () => ({ notices: [...bySource.values()].flat() });
	const store = createStore(gather);

	function follow(source) {
		const notices = source.getNotices();
		if (isEqual(notices, bySource.get(source))) return;
		bySource.set(source, notices);
		store.setState(gather());
	}

	sources.forEach((source) => source.subscribe(() => follow(source)));
	return store;
}
