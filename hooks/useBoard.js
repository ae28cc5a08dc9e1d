import { answerCountdown } from "@passbell/domain/orders/answering.js";
import {
	averagePrepMinutes,
	beganSince,
	LANES,
	passesFilters,
	turnIn,
} from "@passbell/domain/orders/board.js";
import { isLeftOver, unpaidFirst } from "@passbell/domain/orders/finishing.js";
import { punctuality } from "@passbell/domain/orders/promise.js";
import { formatStopwatch, startOfMinute } from "@passbell/domain/time.js";
import { useDeferredValue, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { newOrders, ordersInLanes, shownStatus } from "../stores/orders/ordersStore.js";
import {
	useBusinessDay,
	useOrders,
	useServerTime,
	useTenant,
	useWorkspace,
} from "./useWorkspace.js";

/** `passes(order)`, by the filters that staff have chosen. */
export function useFilter() {
	const filters = useStore(useWorkspace().board, (board) => board.filters);
	// Only the two-hour filter depends on the time, and once a minute is often enough for it.
	const now = useServerTime((time) => (filters.period === "today" ? 0 : startOfMinute(time)));
	return (order) => passesFilters(order, filters, now);
}

/** With the Preparing step off, its lane stays until it is empty. */
export function useLaneNames() {
	const usePreparing = useTenant((tenant) => tenant.workflow.usePreparing);
	const isInUse = useOrders(({ open }) => open.some((order) => order.status === "preparing"));
	return Object.keys(LANES).filter((lane) => lane !== "preparing" || usePreparing || isInUse);
}

/** Only ids, so that a lane re-renders when an order joins or leaves it and at no other change. */
export function useLaneOrderIds(lane) {
	const passes = useFilter();
	return useOrders(
		useShallow((state) =>
			ordersInLanes(state)
				.filter((order) => LANES[lane].includes(shownStatus(state, order)) && passes(order))
				.sort(turnIn(lane))
				.map((order) => order.id),
		),
	);
}

/** The order as staff should see it, or undefined if this tablet does not hold it. */
export function useShownOrder(id) {
	const order = useOrders(({ byId }) => byId.get(id));
	const status = useOrders((state) => order && shownStatus(state, order));
	return useMemo(() => order && { ...order, status }, [order, status]);
}

/** The order that this tablet moved last, or null once that is no longer its last move. */
export function useLastMovedOrder() {
	const lastMove = useStore(useWorkspace().board, (board) => board.lastMove);
	const order = useShownOrder(lastMove?.orderId);
	return order && order.status === lastMove.status ? order : null;
}

/** The prep time that staff have set for a new order, if any. */
export function useChosenPrepMinutes({ id, status }) {
	const { board } = useWorkspace();
	return useStore(board, ({ prepMinutesById }) =>
		status === "new" ? prepMinutesById[id] : undefined,
	);
}

/** "2:59" in a new order's last three minutes, and otherwise null. */
export function useAnswerCountdown(order) {
	const timeLeft = useServerTime((now) => answerCountdown(order, now));
	return timeLeft === null ? null : formatStopwatch(timeLeft);
}

export function useNewOrderCount() {
	return useOrders((state) => newOrders(state).length);
}

export function useHiddenOrderCount() {
	const passes = useFilter();
	return useOrders((state) => ordersInLanes(state).filter((order) => !passes(order)).length);
}

export function useLateOrderCount() {
	const open = useOrders((state) => state.open);
	return useServerTime((now) => open.filter((order) => punctuality(order, now) === "late").length);
}

/** The orders that are still open from an earlier day, the unpaid ones first. */
export function useLeftOverIds() {
	const todayStart = useBusinessDay().start;
	const now = useServerTime(startOfMinute);
	return useOrders(
		useShallow(({ open }) =>
			open
				.filter((order) => isLeftOver(order, todayStart, now))
				.sort(unpaidFirst)
				.map((order) => order.id),
		),
	);
}

/** Null until the server has answered, as the cache lacks the finished orders. */
export function useAveragePrepMinutes() {
	const todayStart = useBusinessDay().start;
	// It reads all the day's orders, so a card that has moved is drawn first.
	const byId = useDeferredValue(
		useOrders((state) => (state.source === "server" ? state.byId : null)),
	);
	return useMemo(
		() => byId && averagePrepMinutes([...byId.values()], todayStart),
		[byId, todayStart],
	);
}

export function useHasOrdersToday() {
	const todayStart = useBusinessDay().start;
	return useOrders(({ byId }) => [...byId.values()].some((order) => beganSince(order, todayStart)));
}
