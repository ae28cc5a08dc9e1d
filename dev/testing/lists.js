import { QueryObserver } from "@tanstack/query-core";

/** Follows a server list as a screen would, until the observer's `destroy()`. */
export function showList({ queryClient }, list) {
	const observer = new QueryObserver(queryClient, list.query);
	observer.subscribe(() => {});
	return observer;
}
