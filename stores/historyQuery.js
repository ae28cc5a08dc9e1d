/** Gives the query for the finished orders that match a search, a page at a time. */
export function createHistoryQuery({ api }) {
	return (q) => ({
		queryKey: ["history", q],
		queryFn: ({ pageParam }) => api.searchHistory({ q, before: pageParam }),
		initialPageParam: undefined,
		getNextPageParam: (page) => page.next,
		staleTime: 0,
	});
}
