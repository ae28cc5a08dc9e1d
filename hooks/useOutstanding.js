import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useList } from "./useList.js";
import { useWorkspace } from "./useWorkspace.js";

/** How many drafts and orders Awaiting Payment holds. */
export function useAwaitingCount() {
	const { drafts, outstanding } = useWorkspace();
	const draftCount = useList(drafts, { select: ({ length }) => length }).data ?? 0;
	const select = ({ toCollect, toRefund }) => toCollect.count + toRefund.count;
	return draftCount + (useList(outstanding, { select }).data ?? 0);
}

/** The orders of the first page, and as many older ones as have been asked for. */
export function useOutstandingOrders(firstPage) {
	const { outstanding, lists } = useWorkspace();
	const before = firstPage?.next;
	const query = { ...outstanding.olderQuery(before), enabled: Boolean(before) };
	const { data, isError, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery(
		query,
		lists.client,
	);
	const orders = useMemo(
		() => [firstPage, ...(data?.pages ?? [])].flatMap((page) => page?.orders ?? []),
		[firstPage, data],
	);

	return { orders, hasOlder: hasNextPage || isError, isFetching, showOlder: () => fetchNextPage() };
}
