import { randomUUID } from "node:crypto";
import { Refusal } from "@passbell/domain/refusal.js";
import { hasAdminRights } from "@passbell/domain/roles.js";
import { signInSchema } from "@passbell/domain/signIn.js";
import { createRestaurant } from "./restaurant.js";
import { route } from "./route.js";

export function createAccounts(clock) {
	const restaurants = new Map();
	const users = new Map();
	const emailsByToken = new Map();
	const restaurantsByKey = new Map();

	const commands = {
		addTenant(details) {
			const [id, storefrontKey] = [randomUUID(), randomUUID()];
			restaurants.set(id, createRestaurant({ ...details, id }, clock));
			restaurantsByKey.set(storefrontKey, restaurants.get(id));
			return { id, storefrontKey };
		},
		addUser(user) {
			users.set(user.email, { ...user, id: randomUUID() });
		},
		removeUser({ email }) {
			users.delete(email);
		},
	};

	/** Each refuses the caller, or says who is calling and for which restaurant. */
	const guards = {
		anyone: () => ({}),
		signedIn: ({ token }) => ({ user: known(users.get(emailsByToken.get(token))) }),
		storefront: ({ token }) => ({ restaurant: known(restaurantsByKey.get(token)) }),

		staff({ token, tenantId }) {
			const { user } = guards.signedIn({ token });
			if (user.tenantIds.includes(tenantId)) return { user, restaurant: restaurants.get(tenantId) };
			throw new Refusal("forbidden", "You don't have access to this restaurant");
		},

		admins(credentials) {
			const caller = guards.staff(credentials);
			if (hasAdminRights(caller.user.role)) return caller;
			throw new Refusal("forbidden", "Only an admin can do this");
		},
	};

	function tenantsOf(user) {
		const tenants = user.tenantIds.map((id) => restaurants.get(id).context().tenant);
		return tenants.sort((first, second) => first.name.localeCompare(second.name));
	}

	function signIn({ input }) {
		const user = users.get(input.email);
		if (user?.password !== input.password) {
			throw new Refusal("invalid_credentials", "Invalid credentials");
		}
		const token = randomUUID();
		emailsByToken.set(token, user.email);
		return { token, userId: user.id, role: user.role, tenants: tenantsOf(user) };
	}

	const routes = [
		route("GET /health", { access: "anyone" }, () => ({ service: "passbell", status: "ok" })),
		route("POST /sign-in", { access: "anyone", schema: signInSchema }, signIn),
		route("POST /sign-out", { access: "signedIn" }, ({ token }) => {
			emailsByToken.delete(token);
		}),
		route("GET /tenants", { access: "signedIn" }, ({ user }) => ({ tenants: tenantsOf(user) })),
	];

	return { commands, guards, routes };
}

function known(caller) {
	if (!caller) throw new Refusal("unauthenticated", "Your session has ended. Sign in again.");
	return caller;
}
