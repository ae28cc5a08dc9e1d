import { businessDayAt } from "@passbell/domain/businessDay.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { reloadWhenDayMoves } from "../../services/dayCheck.js";
import { createOrderWatch } from "../../services/orderWatch.js";
import { checkRepliesAgainstFeed } from "../../services/replyCheck.js";
import { CONNECTIVITY_CACHE, createConnectivityStore } from "../../stores/connectivityStore.js";
import {
	CANCELLATIONS_CACHE,
	createCancellationsStore,
} from "../../stores/orders/cancellationsStore.js";
import { ORDERS_CACHE } from "../../stores/orders/ordersCache.js";
import { createOrdersStore } from "../../stores/orders/ordersStore.js";
import { createRewindStore, REWIND_CACHE } from "../../stores/orders/rewindStore.js";
import { createServerClockStore, SERVER_CLOCK_CACHE } from "../../stores/serverClockStore.js";
import { createTenantStore, TENANT_CACHE } from "../../stores/tenantStore.js";

const PRUNE_INTERVAL = 10 * MINUTE;

/** The order watch and the stores that each poll fills. */
export function wireFeed({
	ordersApi,
	listen,
	followWatch,
	initialTenant,
	clock,
	storage,
	log,
	cache,
	beforeStart,
	onClose,
}) {
	const orders = createOrdersStore();
	const rewind = createRewindStore({ orders });
	const cancellations = createCancellationsStore({
		orders,
		todayStart: () => businessDayAt(serverClock.now(), tenant.getState().tenant).start,
		storage,
		log,
		tenantId: initialTenant.id,
	});
	const unfinishedIds = () => [
		...new Set([...orders.unfinishedIds(), ...cancellations.idsFromLastLogin()]),
	];
	const watch = createOrderWatch({ api: ordersApi, listen, unfinishedIds, clock });

	// The session listens first: a workspace that a poll closes must not claim that poll's tickets.
	followWatch(watch);
	// These three come next, so whoever hears of an order finds the time and the tenant current.
	const serverClock = createServerClockStore({ watch, clock });
	const tenant = createTenantStore({ watch, initialTenant });
	const connectivity = createConnectivityStore({ watch });
	watch.on("loading", orders.beginLoad);
	watch.on("update", rewind.keepLostOrders);
	watch.on("update", orders.takeUpdate);
	watch.on("pushed", orders.takeUpdate);
	checkRepliesAgainstFeed({ watch, orders });
	reloadWhenDayMoves(watch);

	// Saved first, so that a crash leaves a lost order in one of these two.
	cache.keep("rewind", rewind, REWIND_CACHE);
	cache.keep("orders", orders, ORDERS_CACHE);
	cache.keep("tenant", tenant, TENANT_CACHE);
	// Tablets have saved it under this name since 1.0.0.
	cache.keep("link", connectivity, CONNECTIVITY_CACHE);
	cache.keep("clock", serverClock, SERVER_CLOCK_CACHE).then(serverClock.tick);
	cache.keep("cancellations", cancellations, CANCELLATIONS_CACHE);
	beforeStart(cancellations.restore());

	const prune = () => orders.forgetEarlierDays(serverClock.now(), tenant.getState().tenant);
	onClose(watch.stop);
	onClose(clock.every(SECOND, serverClock.tick));
	onClose(clock.every(PRUNE_INTERVAL, prune));

	return { watch, serverClock, tenant, connectivity, orders, rewind, cancellations };
}
