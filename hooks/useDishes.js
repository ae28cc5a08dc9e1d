import { soldOutAt } from "@passbell/domain/dishes/soldOut.js";
import { useShallow } from "zustand/react/shallow";
import { useList } from "./useList.js";
import { useServerTime, useWorkspace } from "./useWorkspace.js";

/** What is sold out now and, given an order's `requestedFor`, will still be then. */
export function useSoldOut(requestedFor) {
	const { data } = useList(useWorkspace().dishes.soldOut);
	return useServerTime(useShallow((now) => soldOutAt(data?.soldOut ?? [], now, requestedFor)));
}
