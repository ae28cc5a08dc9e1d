import { isWorthKeeping } from "@passbell/domain/orders/board.js";
import { isUnfinished } from "@passbell/domain/printing/jobs.js";
import { MINUTE, SECOND, todayBounds } from "@passbell/domain/time.js";
import { createOrdersApi } from "../../services/api/ordersApi.js";
import { createOrderWatch } from "../../services/orderWatch.js";
import { createBoardStore } from "../../stores/boardStore.js";
import { CANCELLATIONS_CACHE, createCancellationsStore } from "../../stores/cancellationsStore.js";
import { createHistoryStore } from "../../stores/historyStore.js";
import { createLinkStore, LINK_CACHE } from "../../stores/linkStore.js";
import { createOrderActions } from "../../stores/orderActions.js";
import { ORDERS_CACHE } from "../../stores/ordersCache.js";
import { createOrdersStore } from "../../stores/ordersStore.js";
import { createServerClockStore, SERVER_CLOCK_CACHE } from "../../stores/serverClockStore.js";
import { createTenantStore, TENANT_CACHE } from "../../stores/tenantStore.js";

const PRUNE_INTERVAL = 10 * MINUTE;

/** The order watch and the stores that it feeds. */
export function wireOrderDesk({
	device,
	request,
	cache,
	listen,
	initialTenant,
	beforeStart,
	onClose,
}) {
	const { clock } = device;
	const ordersApi = createOrdersApi(request);
	const orders = createOrdersStore();
	const unfinishedIds = () =>
		[...orders.getState().byId.values()].filter(isUnfinished).map((order) => order.id);
	const watch = createOrderWatch({ api: ordersApi, listen, unfinishedIds, clock });

	// These three listen first, so whoever hears of an order finds the time and the tenant current.
	const serverClock = createServerClockStore({ watch, clock });
	const tenant = createTenantStore({ watch, initialTenant });
	const link = createLinkStore(watch);
	const cancellations = createCancellationsStore(orders);

	watch.on("loading", orders.beginLoad);
	watch.on("update", (update) => {
		if (update.isWholeList) orders.finishLoad(update.orders);
		else orders.merge(update.orders);
	});

	function forgetEarlierDays() {
		const now = serverClock.now();
		const today = todayBounds(now, tenant.getState().tenant.timezone);
		orders.keepOnly((order) => isWorthKeeping(order, today.start, now));
	}

	beforeStart(cache.keep("orders", orders, ORDERS_CACHE));
	beforeStart(cache.keep("tenant", tenant, TENANT_CACHE));
	beforeStart(cache.keep("link", link, LINK_CACHE));
	beforeStart(cache.keep("clock", serverClock, SERVER_CLOCK_CACHE).then(serverClock.tick));
	beforeStart(cache.keep("cancellations", cancellations, CANCELLATIONS_CACHE));
	onClose(watch.stop);
	onClose(clock.every(SECOND, serverClock.tick));
	onClose(clock.every(PRUNE_INTERVAL, forgetEarlierDays));

	return {
		ordersApi,
		watch,
		serverClock,
		tenant,
		link,
		orders,
		cancellations,
		orderActions: createOrderActions({ api: ordersApi, orders, watch }),
		board: createBoardStore(),
		history: createHistoryStore(ordersApi),
	};
}
