import { HOUR, toIso } from "@passbell/domain/time.js";
import { aBookingRequest, aDraftRequest, anOrderRequest, withKey } from "../testing/requests.js";
import { apiClient } from "../testing/serverNetwork.js";
import { tokenFor } from "../testing/testRestaurant.js";

export async function withPlatformClients(server, restaurant) {
	const storefront = apiClient(server, { token: restaurant.storefrontKey });
	const token = await tokenFor(server, restaurant.logins.admin);
	const create = async (url, body) => (await storefront.post(url, body, withKey())).data;
	return {
		...restaurant,
		storefront,
		webAdmin: apiClient(server, { token, tenantId: restaurant.id }),
		placeOrder: (order) => create("/storefront/orders", anOrderRequest(order)),
		placeDraft: (draft) => create("/storefront/drafts", aDraftRequest(draft)),
		async placeBooking(booking) {
			const time = toIso((await server.clock.now()) + HOUR);
			const reply = await create("/storefront/bookings", aBookingRequest({ time, ...booking }));
			return reply.reservation;
		},
	};
}
