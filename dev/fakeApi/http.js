import { notFound, Refusal } from "@passbell/domain/refusal.js";
import { parse } from "@passbell/domain/validation.js";
import axios, { AxiosError } from "axios";
import { frontOfHouseRoutes } from "./frontOfHouseRoutes.js";
import { officeRoutes } from "./officeRoutes.js";
import { orderRoutes } from "./orderRoutes.js";
import { storefrontRoutes } from "./storefrontRoutes.js";

const SUBJECTS = [orderRoutes, frontOfHouseRoutes, officeRoutes, storefrontRoutes];

/** An axios adapter that answers for `apiUrl`, and finds every other address unreachable. */
export function createHttpAdapter({ apiUrl, accounts }) {
	const routes = [accounts.routes, ...SUBJECTS].flat();

	function answer(url, { method, headers, data }) {
		const route = routes.find(
			(each) => each.method === method.toUpperCase() && each.matchPath(url.pathname),
		);
		if (!route) throw notFound("address");

		const token = headers.Authorization?.replace("Bearer ", "");
		const caller = accounts.guards[route.access]({ token, tenantId: headers["X-Tenant-Id"] });
		const sent = data ? JSON.parse(data) : Object.fromEntries(url.searchParams);
		const input = route.schema && parse(route.schema, sent);
		const context = { ...caller.restaurant?.context(), who: caller.user?.email };
		const { id } = route.matchPath(url.pathname).params;
		const handle = () => route.handle({ ...caller, id, input, token, context });

		if (route.creates) {
			const request = JSON.stringify([url.pathname, input]);
			return [201, caller.restaurant.once(headers["Idempotency-Key"], request, handle)];
		}
		const body = handle();
		return [body ? 200 : 204, body];
	}

	function answerOrRefuse(url, config) {
		try {
			return answer(url, config);
		} catch (error) {
			if (error instanceof Refusal) return [error.status, error.toReply()];
			throw error;
		}
	}

	return async function httpAdapter(config) {
		const url = new URL(axios.getUri(config));
		if (url.origin !== apiUrl)
			throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

		const [status, body] = answerOrRefuse(url, config);
		// As text, so that the caller shares no object with the storage.
		const response = { config, status, headers: {}, data: JSON.stringify(body) ?? "" };
		if (config.validateStatus(status)) return response;
		throw new AxiosError(body.error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
	};
}
