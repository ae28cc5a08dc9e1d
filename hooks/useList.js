import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useTablet } from "./useTablet.js";

/** `useQuery` for a List of services/serverLists.js. */
export function useList(list, options) {
	return useQuery({ ...list.query, ...options }, useTablet().queryClient);
}

/** `useInfiniteQuery` for a List that comes in pages, each of which names the `next`. */
export function usePagedList(list, options) {
	const query = { ...list.query, getNextPageParam: (page) => page.next, ...options };
	return useInfiniteQuery(query, useTablet().queryClient);
}
