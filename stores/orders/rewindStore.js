import { orderShape } from "@passbell/domain/api/shapes.js";
import {
	isSetBack,
	isStillBehind,
	lostProgress,
	progressOf,
} from "@passbell/domain/orders/setbacks.js";
import { isOpen, ORDER_STATUSES } from "@passbell/domain/orders/status.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { statusLabel } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";
import { asManyAsFit } from "../cacheLimit.js";

// Of each list. That is the progress of 2,500 orders, or about 200 lost ones.
const MAX_CACHED_CHARACTERS = 350_000;

const progressById = v.array(
	v.tuple([
		v.string(),
		v.object({
			status: v.picklist(ORDER_STATUSES),
			isPaid: v.boolean(),
			refunds: v.number(),
			changes: v.number(),
			steps: v.number(),
			lastStep: v.string(),
		}),
	]),
);
const newestThatFit = (entries) =>
	asManyAsFit([...entries].reverse(), MAX_CACHED_CHARACTERS).reverse();

export const REWIND_CACHE = {
	shape: v.object({
		seen: progressById,
		setBack: progressById,
		lost: v.array(v.unknown()),
		erasedCount: v.number(),
		isNews: v.boolean(),
	}),
	toSaved: ({ seen, setBack, lost, ...news }) => ({
		...news,
		seen: newestThatFit(seen),
		setBack: newestThatFit(setBack),
		lost: newestThatFit(lost),
	}),
	fromSaved: ({ seen, setBack, lost, ...news }) => ({
		...news,
		seen: new Map(seen),
		setBack: new Map(setBack),
		lost: lost.filter((order) => v.is(orderShape, order)),
	}),
};

/**
 * What this tablet still knows after the server's database has gone back in time.
 * - `seen`: by order id, the Progress of its latest copy.
 * - `setBack`: by order id, the Progress that the server has forgotten.
 * - `lost`: the open orders that the server no longer has, until staff are done with each.
 * - `erasedCount`: how many more it lost, whose copies a sign-out had erased.
 * - `isNews`: whether staff have yet to acknowledge the rewind.
 */
export function createRewindStore({ orders }) {
	const store = createStore(() => ({
		seen: new Map(),
		setBack: new Map(),
		lost: [],
		erasedCount: 0,
		isNews: false,
	}));
	let earlierCopies = [];

	const copyOf = (id) =>
		orders.getState().byId.get(id) ?? earlierCopies.find((order) => order.id === id);

	function noteSetBacks(received) {
		const { seen, setBack: earlierSetBacks } = store.getState();
		const behind = received.filter(
			(order) => seen.has(order.id) && isSetBack(order, seen.get(order.id)),
		);
		if (behind.length === 0) return;

		const setBack = new Map(earlierSetBacks);
		for (const order of behind) {
			// After a second rewind, the first one's progress may still be the further.
			const [latest, earlier] = [seen.get(order.id), setBack.get(order.id)];
			setBack.set(order.id, earlier?.steps > latest.steps ? earlier : latest);
		}
		store.setState({ setBack, isNews: true });
	}

	function noteProgress(received) {
		const { seen, lost } = store.getState();
		// In place, as no screen follows it, and a copy would cost as much as the day is long.
		for (const order of received) seen.set(order.id, progressOf(order));
		store.setState({ seen, lost: lost.filter(({ id }) => !orders.getState().byId.has(id)) });
	}

	/** Follows `noteProgress`, so `seen` has every order on the board. */
	function forgetEarlierDays() {
		const { seen, setBack } = store.getState();
		const { byId, source } = orders.getState();
		const hasSeenOthers = seen.size > byId.size;
		// The cached board lacks today's finished orders.
		if (source !== "server" || !hasSeenOthers) return;
		const onBoard = (progress) => new Map([...progress].filter(([id]) => byId.has(id)));
		store.setState({ seen: onBoard(seen), setBack: onBoard(setBack) });
	}

	orders.onReceived((received) => {
		noteSetBacks(received);
		noteProgress(received);
		forgetEarlierDays();
	});

	return {
		...store,

		/** The last login's open orders. One shows only if the server turns out to have lost it. */
		takeEarlierCopies(copies) {
			earlierCopies = copies;
		},

		/** Must hear of an update before the board does, which lets go of these orders. */
		keepLostOrders({ lostIds = [] }) {
			const copies = lostIds.flatMap((id) => copyOf(id) ?? []);
			const lost = copies.filter(isOpen);
			const erasedCount = lostIds.length - copies.length;
			if (lost.length === 0 && erasedCount === 0) return;
			store.setState((before) => ({
				lost: [...before.lost.filter(({ id }) => !lostIds.includes(id)), ...lost],
				erasedCount: before.erasedCount + erasedCount,
				isNews: true,
			}));
		},

		/** Whether an order that is in New again had been answered before. */
		wasAnswered(order) {
			// The board changes a moment before this store does, and the alarm follows the board.
			const { setBack, seen } = store.getState();
			const progress = setBack.get(order.id) ?? seen.get(order.id);
			return Boolean(progress && lostProgress(order, progress).status);
		},

		getNotices() {
			const state = store.getState();
			return [...(state.isNews ? [rewindNotice(state)] : []), ...state.lost.map(lostNotice)];
		},

		/** An order that is still behind goes on saying so. */
		acknowledge() {
			const { byId } = orders.getState();
			const behind = [...store.getState().setBack].filter(
				([id, progress]) => !byId.has(id) || isStillBehind(byId.get(id), progress),
			);
			store.setState({ setBack: new Map(behind), erasedCount: 0, isNews: false });
		},

		forget(orderId) {
			store.setState({ lost: store.getState().lost.filter(({ id }) => id !== orderId) });
		},
	};
}

function rewindNotice({ lost, erasedCount, setBack }) {
	const lostCount = lost.length + erasedCount;
	return {
		kind: "rewind",
		id: "latest",
		title: "The server went back to older data",
		detail: dotted(
			lostCount > 0 && `${counted(lostCount, "open order")} lost`,
			setBack.size > 0 && `${counted(setBack.size, "order")} set back`,
		),
		sound: "warning",
	};
}

function lostNotice(order) {
	return {
		kind: "lostOrder",
		id: order.id,
		title: `The server lost order #${order.number}`,
		detail: `It was ${statusLabel(order.type, order.status)}, and is no longer on the board`,
		chip: order.paymentStatus === "paid" ? "Paid" : "Unpaid",
		order,
	};
}
