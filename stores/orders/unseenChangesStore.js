import { unseenChanges } from "@passbell/domain/changes/record.js";
import { moneyFormatter } from "@passbell/domain/money.js";
import { createStore } from "zustand/vanilla";
import { changeWords } from "../../constants/changeWords.js";
import { dotted } from "../../constants/wording.js";
import { requestOrder } from "../../services/api/orderReplies.js";
import { subscribeToAll } from "../../services/subscribeToAll.js";

/**
 * A notice for each order that the storefront has changed, until someone at any tablet has seen it.
 * Got it works offline too, so `seen` holds versions by order id until the server has heard.
 */
export function createUnseenChangesStore({ request, isWatching, watch, orders, tenant, log }) {
	const store = createStore(() => ({ seen: new Map() }));
	// Notices are gathered many times a second in a rush, and wording one is slow.
	const noticesByCopy = new WeakMap();

	function changesTo(order) {
		const seenVersion = store.getState().seen.get(order.id) ?? 0;
		return unseenChanges(order).filter(({ version }) => version > seenVersion);
	}

	function setSeen(changedId, seen) {
		noticesByCopy.delete(orders.getState().byId.get(changedId));
		store.setState({ seen });
	}

	async function tellServer(version, id) {
		// That an operator far away has seen it must not silence the kitchen.
		if (!isWatching) return;
		try {
			orders.merge([await requestOrder(request, "markChangesSeen", { id, body: { version } })]);
		} catch (error) {
			log.warn("The server was not told that a change was seen", error.message);
			if (error.code !== "not_found") return;
		}
		const stillUntold = [...store.getState().seen].filter(
			([otherId, seenVersion]) => otherId !== id || seenVersion > version,
		);
		setSeen(id, new Map(stillUntold));
	}

	function noticesFor(order) {
		if (!noticesByCopy.has(order)) noticesByCopy.set(order, wordNotices(order));
		return noticesByCopy.get(order);
	}

	function wordNotices(order) {
		const changes = changesTo(order);
		if (changes.length === 0) return [];
		const restaurant = tenant.getState().tenant;
		const format = { timezone: restaurant.timezone, money: moneyFormatter(restaurant) };
		const { version } = changes.at(-1);
		return [
			{
				kind: "changed",
				id: `${order.id}/${version}`,
				title: `Order #${order.number} was changed`,
				detail: dotted(...changes.flatMap((change) => changeWords(change, format))),
				chip: changes.some(({ after }) => "allergyNote" in after) ? "Allergy" : null,
				sound: "warning",
				orderId: order.id,
				version,
			},
		];
	}

	watch.on("update", () => store.getState().seen.forEach(tellServer));

	return {
		subscribe: (listener) => subscribeToAll([store, orders], listener),
		getNotices: () => orders.getState().open.flatMap(noticesFor),

		acknowledge({ orderId, version }) {
			setSeen(orderId, new Map(store.getState().seen).set(orderId, version));
			tellServer(version, orderId);
		},
	};
}
