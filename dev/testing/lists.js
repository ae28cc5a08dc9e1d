import { QueryObserver } from "@tanstack/query-core";

/** Follows a server list as a screen would, until the observer's `destroy()`. */
export function showList({ lists }, list) {
	const observer = new QueryObserver(lists.client, list.query);
	observer.subscribe(() => {});
	return observer;
}
