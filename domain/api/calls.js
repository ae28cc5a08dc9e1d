import { accountCalls } from "./calls/accounts.js";
import { changeCalls } from "./calls/changes.js";
import { dishCalls } from "./calls/dishes.js";
import { draftCalls } from "./calls/drafts.js";
import { orderCalls } from "./calls/orders.js";
import { paymentCalls } from "./calls/payments.js";
import { reservationCalls } from "./calls/reservations.js";
import { salesCalls } from "./calls/sales.js";
import { searchCalls } from "./calls/search.js";
import { serviceCalls } from "./calls/service.js";
import { settingsCalls } from "./calls/settings.js";
import { storefrontCalls } from "./calls/storefront.js";
import { tenantCalls } from "./calls/tenants.js";
import { ticketCalls } from "./calls/tickets.js";
import { writeCalls } from "./calls/writes.js";

/**
 * @typedef {object} Call
 * @property {string} method
 * @property {string} path in which `:id` stands for an id
 * @property {"anyone" | "signedIn" | "staff" | "admins" | "storefront"} access who may call it
 * @property {string} summary
 * @property {string} [description]
 * @property {object} [query] the schema of its query
 * @property {object} [body] the schema of its body
 * @property {object} [reply] the shape of its reply, if it has one
 * @property {string[]} [refusals] the codes that its own rules can refuse it with
 * @property {string} [changes] what a staff write changes, such as "order"; it then takes a `writeId`
 * @property {boolean} [creates] whether it needs an Idempotency-Key
 * @property {boolean} [onlyReads] for a POST that changes nothing, and so needs no lock
 */

/**
 * Every call of the API, by name. The server, the tablet, the fake API, the access tests and the
 * OpenAPI document all read this table.
 * @type {Record<string, Call>}
 */
export const CALLS = {
	...serviceCalls,
	...storefrontCalls,
	...accountCalls,
	...orderCalls,
	...changeCalls,
	...paymentCalls,
	...ticketCalls,
	...dishCalls,
	...draftCalls,
	...reservationCalls,
	...searchCalls,
	...tenantCalls,
	...salesCalls,
	...settingsCalls,
	...writeCalls,
};

export function isRead({ method, onlyReads = false }) {
	return method === "GET" || onlyReads;
}

export function successStatus({ creates, reply }) {
	if (creates) return 201;
	return reply ? 200 : 204;
}
