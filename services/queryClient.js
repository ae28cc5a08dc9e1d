import { notifyManager, QueryClient } from "@tanstack/query-core";

// By default a screen hears of a list a frame after it hears of the stores beside it.
notifyManager.setScheduler(queueMicrotask);

/**
 * The tablet's one query cache. It sets no timer and listens for no browser event: the order watch
 * says when a list is out of date, when to try again and whether the tablet is online.
 */
export function createQueryClient() {
	const queries = { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: "always" };
	return new QueryClient({ defaultOptions: { queries } });
}
