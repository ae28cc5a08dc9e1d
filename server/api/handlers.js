import { accountHandlers } from "../accounts/handlers.js";
import { changeHandlers } from "../changes/handlers.js";
import { dishHandlers } from "../dishes/handlers.js";
import { draftHandlers } from "../drafts/handlers.js";
import { orderHandlers } from "../orders/handlers.js";
import { ticketHandlers } from "../orders/ticketHandlers.js";
import { paymentHandlers } from "../payments/handlers.js";
import { reservationHandlers } from "../reservations/handlers.js";
import { salesHandlers } from "../sales/handlers.js";
import { searchHandlers } from "../search/handlers.js";
import { serviceHandlers } from "../service/handlers.js";
import { settingsHandlers } from "../settings/handlers.js";
import { storefrontBookingHandlers } from "../storefront/bookingHandlers.js";
import { storefrontHandlers } from "../storefront/handlers.js";
import { tenantHealthHandlers } from "../tenantHealth/handlers.js";
import { tenantHandlers } from "../tenants/handlers.js";
import { writeIdHandlers } from "../writeIds/handlers.js";

/**
 * One `async (request, context) => reply` for each name in `CALLS`. The request is
 * `{ id, query, body, writeId, caller, address }`, already checked. The context depends on the call:
 *
 * - for no tenant: `{ storage, limits, now }`
 * - a read: `{ tenant, watchedAt, changeNumber, revisions, stored, now }`
 * - a write, which runs under the tenant's lock: those, and `{ hours, rules, soldOut, who }`
 */
export const HANDLERS = {
	...serviceHandlers,
	...storefrontHandlers,
	...storefrontBookingHandlers,
	...accountHandlers,
	...orderHandlers,
	...changeHandlers,
	...paymentHandlers,
	...ticketHandlers,
	...dishHandlers,
	...draftHandlers,
	...reservationHandlers,
	...searchHandlers,
	...tenantHandlers,
	...tenantHealthHandlers,
	...salesHandlers,
	...settingsHandlers,
	...writeIdHandlers,
};
