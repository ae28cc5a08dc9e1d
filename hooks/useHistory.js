import { useInfiniteQuery } from "@tanstack/react-query";
import { useWorkspace } from "./useWorkspace.js";

/** The finished orders that match a search, as many pages of them as have been asked for. */
export function useHistory(search) {
	const { historyQuery, lists } = useWorkspace();
	const history = useInfiniteQuery(historyQuery(search), lists.client);
	const { data, error, isFetching, hasNextPage, fetchNextPage } = history;

	return {
		orders: data?.pages.flatMap((page) => page.orders) ?? [],
		isLoading: isFetching,
		error: isFetching ? null : error,
		retry: () => (history.isFetchNextPageError ? fetchNextPage() : history.refetch()),

		loadMore() {
			if (hasNextPage && !isFetching && !error) fetchNextPage();
		},
	};
}
