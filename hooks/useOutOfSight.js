import { mostPressing } from "@passbell/domain/orders/answering.js";
import { useCallback, useEffectEvent, useLayoutEffect, useRef } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { newOrders } from "../stores/orders/ordersStore.js";
import { useFilter } from "./useBoard.js";
import { useTablet } from "./useTablet.js";
import { useOrders, useServerTime, useWorkspace } from "./useWorkspace.js";

const MEASURE_INTERVAL = 500;
// A card is in sight while this stretch from its top, which holds its number, is.
const NUMBER_TOP = 12;
const NUMBER_BOTTOM = 56;

/** Of the orders that ring with no card or detail in sight: the one to name, and how many. */
export function useRingingOutOfSight(isBoardShown) {
	const { board, later, rewind } = useWorkspace();
	const quietIds = useStore(later, (state) => state.quietIds);
	const openedIds = useStore(board, (state) => state.openedIds);
	const scrolledAwayIds = useStore(board, (state) => state.scrolledAwayIds);
	const passes = useFilter();
	const rings = (order) => !quietIds.includes(order.id) && !rewind.wasAnswered(order);
	const isInSight = (order) =>
		openedIds.includes(order.id) ||
		(isBoardShown && passes(order) && !scrolledAwayIds.includes(order.id));

	const orders = useOrders(
		useShallow((state) => newOrders(state).filter((order) => rings(order) && !isInSight(order))),
	);
	const order = useServerTime((now) => mostPressing(orders, now));
	return { order, count: orders.length };
}

/**
 * Tells the board store which of the New lane's cards are off screen. Scrolling either way, a
 * rotation, a banner or a card that grows can each hide one, so it measures instead of listening.
 * @returns refs for the view that the cards scroll in, and for each card
 */
export function useScrolledAway(lane, ids) {
	const { clock } = useTablet().device;
	const { board } = useWorkspace();
	const viewportRef = useRef(null);
	const cards = useRef(new Map());
	const isRinging = lane === "new" && ids.length > 0;

	const measure = useEffectEvent(() => {
		const viewport = viewportRef.current.getBoundingClientRect();
		board.noteScrolledAway(ids.filter((id) => !showsNumber(cards.current.get(id), viewport)));
	});

	useLayoutEffect(() => {
		if (!isRinging) return undefined;
		return clock.every(MEASURE_INTERVAL, () => measure());
	}, [isRinging, clock]);

	const cardRef = useCallback(
		(id) => (card) => {
			cards.current.set(id, card);
			return () => cards.current.delete(id);
		},
		[],
	);

	return { viewportRef, cardRef };
}

/** A card far down a long lane is not drawn at all. */
function showsNumber(card, viewport) {
	if (!card) return false;
	const { top, left } = card.getBoundingClientRect();
	return left >= 0 && top + NUMBER_TOP >= viewport.top && top + NUMBER_BOTTOM <= viewport.bottom;
}
