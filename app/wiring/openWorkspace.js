import { hasAdminRights } from "@passbell/domain/roles.js";
import { createApiClient } from "../../services/api/client.js";
import { createOrdersApi } from "../../services/api/ordersApi.js";
import { createLifetime } from "../../services/lifetime.js";
import { listenForNudges } from "../../services/nudge.js";
import { createServerLists } from "../../services/serverLists.js";
import { createCache } from "../../services/storage/cache.js";
import { createNoticesStore } from "../../stores/alerts/noticesStore.js";
import { createDishesStore } from "../../stores/dishesStore.js";
import { createLaterStore } from "../../stores/orders/laterStore.js";
import { createMissedOrdersStore } from "../../stores/orders/missedOrdersStore.js";
import { unreadableNotices } from "../../stores/orders/unreadableNotices.js";
import { createUnseenChangesStore } from "../../stores/orders/unseenChangesStore.js";
import { createWriteNotices } from "../../stores/writes/writeNotices.js";
import { wireAdmin } from "./admin.js";
import { wireFeed } from "./feed.js";
import { wireFrontOfHouse } from "./frontOfHouse.js";
import { wireOrders } from "./orders.js";
import { wirePrinting } from "./printing.js";

/**
 * Builds the services and stores of one tenant under one login. A change of tenant, rights or
 * watching throws all of it away, so a late reply lands in stores that nothing shows any more.
 */
export function openWorkspace({
	device,
	apiUrl,
	token,
	role,
	initialTenant,
	isWatching,
	queryClient,
	writes,
	onLoginEnded,
	followWatch,
}) {
	const { appState, clock, log, storage } = device;
	const tenantId = initialTenant.id;
	const { beforeStart, onClose, start, close } = createLifetime({ log });
	const cache = createCache({ device, tenantId });
	const request = createApiClient({ device, apiUrl, token, tenantId, onLoginEnded });
	const listen = ({ onNudge, onReconnect }) =>
		listenForNudges({ device, apiUrl, token, tenantId, onNudge, onReconnect });
	const ordersApi = createOrdersApi(request, { isWatching });

	const { watch, serverClock, tenant, connectivity, orders, rewind, cancellations } = wireFeed({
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
	});
	const write = writes.writerFor(tenant);
	const lists = createServerLists({ client: queryClient, scope: device.newId(), watch, cache });
	const missedOrders = createMissedOrdersStore({ request, lists, orders, storage, log, tenantId });
	const workspace = {
		tenantId,
		isWatching,
		watch,
		serverClock,
		tenant,
		connectivity,
		orders,
		rewind,
		cancellations,
		missedOrders,
		lists,
		dishes: createDishesStore({ request, lists, write }),
		unseenChanges: createUnseenChangesStore({ request, isWatching, watch, orders, tenant, log }),
		...wireOrders({
			ordersApi,
			write,
			dismissWrite: writes.dismiss,
			lists,
			orders,
			tenant,
			serverClock,
		}),
		...wireFrontOfHouse({ request, write, lists, clock, serverClock, tenant }),
		...(hasAdminRights(role) &&
			wireAdmin({ request, write, lists, serverClock, tenant, appState })),
		printing: wirePrinting({
			device,
			tenantId,
			isWatching,
			request,
			write,
			ordersApi,
			watch,
			serverClock,
			tenant,
			connectivity,
			orders,
			lists,
			beforeStart,
			onClose,
		}),
	};
	const { hours } = workspace;
	const later = createLaterStore({ orders, hours, tenant, serverClock, connectivity });
	const reviewers = { order: workspace.orderActions.reviewer, draft: workspace.drafts.reviewer };
	const writeNotices = createWriteNotices({ writes, tenantId, reviewers, onClose });
	const notices = createNoticesStore([
		cancellations,
		workspace.unseenChanges,
		missedOrders,
		later,
		unreadableNotices(orders),
		rewind,
		...workspace.printing.noticeSources,
		writeNotices,
	]);

	beforeStart(missedOrders.restored);
	beforeStart(cache.restored());
	beforeStart(cache.eraseUnkept());
	onClose(cache.close);
	onClose(lists.close);
	return {
		...workspace,
		later,
		notices,
		writeNotices,
		started: start(watch.start),
		close,
		eraseCache: cache.erase,
	};
}
