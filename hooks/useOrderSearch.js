import { useMemo } from "react";
import { usePagedList } from "./useList.js";
import { useIsOffline, useOrders, useWorkspace } from "./useWorkspace.js";

/** The orders that match a search, with as many pages of finished ones as have been asked for. */
export function useOrderSearch(q) {
	const { orderSearch } = useWorkspace();
	const isOffline = useIsOffline();
	const byId = useOrders((state) => state.byId);
	const finished = usePagedList(orderSearch.finished(q), { enabled: !isOffline });
	const { data, error, isFetching, hasNextPage, fetchNextPage } = finished;
	const orders = useMemo(
		() => orderSearch.results({ q, held: [...byId.values()], pages: data?.pages ?? [] }),
		[orderSearch, q, byId, data],
	);

	return {
		orders,
		needsConnection: isOffline && (!data || hasNextPage),
		isLoading: isFetching,
		error: isFetching ? null : error,
		retry: () => (finished.isFetchNextPageError ? fetchNextPage() : finished.refetch()),

		loadMore() {
			if (hasNextPage && !isFetching && !error && !isOffline) fetchNextPage();
		},
	};
}
