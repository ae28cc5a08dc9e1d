import { CALLS, successStatus } from "@passbell/domain/api/calls.js";
import { notFound, Refusal } from "@passbell/domain/refusal.js";
import axios, { AxiosError } from "axios";
import mapKeys from "lodash/mapKeys.js";
import { match } from "path-to-regexp";

const ROUTES = Object.entries(CALLS).map(([name, call]) => ({
	name,
	call,
	matchPath: match(call.path),
}));

/** An axios adapter that hands calls for `apiUrl` to `api`, and finds any other address unreachable. */
export function createHttpAdapter({ apiUrl, api }) {
	async function answer(url, config) {
		const route = ROUTES.find(
			({ call, matchPath }) =>
				call.method === config.method.toUpperCase() && matchPath(url.pathname),
		);
		if (!route) throw notFound("address");

		const headers = mapKeys(config.headers.toJSON(), (_value, name) => name.toLowerCase());
		const reply = await api.answer(route.name, {
			caller: await api.admit(route.name, headers),
			id: route.matchPath(url.pathname).params.id,
			query: Object.fromEntries(url.searchParams),
			body: config.data ? JSON.parse(config.data) : undefined,
			headers,
			address: "127.0.0.1",
		});
		return [successStatus(route.call), reply];
	}

	return async function httpAdapter(config) {
		const url = new URL(axios.getUri(config));
		if (url.origin !== apiUrl)
			throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

		const [status, body] = await answer(url, config).catch(refusalAsReply);
		// As text, so that the caller shares no object with the storage.
		const response = { config, status, headers: {}, data: JSON.stringify(body) ?? "" };
		if (config.validateStatus(status)) return response;
		throw new AxiosError(body.error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
	};
}

function refusalAsReply(error) {
	if (error instanceof Refusal) return [error.status, error.toReply()];
	throw error;
}
