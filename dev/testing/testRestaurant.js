import { randomBytes } from "node:crypto";
import { HOUR, toIso } from "@passbell/domain/time.js";
import { PATIENT_WORKFLOW } from "../demo/restaurants.js";
import { aBookingRequest, aDraftRequest, anOrderRequest, withKey } from "./requests.js";
import { apiClient } from "./serverNetwork.js";

const DEFAULTS = {
	name: "The Copper Pot",
	timezone: "Europe/London",
	currency: "GBP",
	locale: "en-GB",
};

/**
 * A new tenant with a staff and an admin login, and the two clients that the platform would run.
 * Time may pass without closing it or rejecting its orders; `workflow: {}` keeps the real defaults.
 */
export async function addRestaurant(server, { workflow = PATIENT_WORKFLOW, ...overrides } = {}) {
	const details = { ...DEFAULTS, ...overrides };
	const { id, storefrontKey } = await server.ask("addTenant", details);
	const [staff, admin] = await Promise.all([
		addLogin(server, "staff", [id]),
		addLogin(server, "admin", [id]),
	]);
	const logins = { staff, admin };
	const restaurant = await withPlatformClients(server, { ...details, id, storefrontKey, logins });
	await restaurant.webAdmin.put("/workflow", workflow);
	return restaurant;
}

/** Adds a storefront and a signed-in web admin to a restaurant that exists. */
export async function withPlatformClients(server, restaurant) {
	const { id, storefrontKey, logins } = restaurant;
	const storefront = apiClient(server, { token: storefrontKey });
	const create = async (url, body) => (await storefront.post(url, body, withKey())).data;

	return {
		...restaurant,
		storefront,
		webAdmin: apiClient(server, { token: await tokenFor(server, logins.admin), tenantId: id }),
		placeOrder: (order) => create("/storefront/orders", anOrderRequest(order)),
		placeDraft: (draft) => create("/storefront/drafts", aDraftRequest(draft)),
		async placeBooking(booking) {
			const time = toIso((await server.clock.now()) + HOUR);
			const reply = await create("/storefront/bookings", aBookingRequest({ time, ...booking }));
			return reply.reservation;
		},
	};
}

export function addOperator(server, restaurants) {
	const tenantIds = restaurants.map(({ id }) => id);
	return addLogin(server, "operator", tenantIds);
}

export async function tokenFor(server, login) {
	const { data } = await apiClient(server).post("/sign-in", login);
	return data.token;
}

async function addLogin(server, role, tenantIds) {
	const login = {
		email: `${role}-${randomBytes(6).toString("hex")}@example.test`,
		password: "a test password",
	};
	await server.ask("addUser", { ...login, role, tenantIds });
	return login;
}
