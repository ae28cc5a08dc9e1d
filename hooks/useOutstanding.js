import { useMemo } from "react";
import { useList, usePagedList } from "./useList.js";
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
	const { outstanding } = useWorkspace();
	const before = firstPage?.next;
	const older = usePagedList(outstanding.older(before), { enabled: Boolean(before) });
	const { data, isError, isFetching, hasNextPage, fetchNextPage } = older;
	const orders = useMemo(
		() => [firstPage, ...(data?.pages ?? [])].flatMap((page) => page?.orders ?? []),
		[firstPage, data],
	);

	return { orders, hasOlder: hasNextPage || isError, isFetching, showOlder: () => fetchNextPage() };
}
