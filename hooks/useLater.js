import { soonestFirst } from "@passbell/domain/orders/later.js";
import { useShallow } from "zustand/react/shallow";
import { laterOrders } from "../stores/orders/ordersStore.js";
import { useOrders } from "./useWorkspace.js";

/** The orders that wait in Later, the soonest first. */
export function useLaterOrders() {
	return useOrders(useShallow((state) => laterOrders(state).sort(soonestFirst)));
}
