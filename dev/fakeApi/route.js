import { match } from "path-to-regexp";

/**
 * @param {string} call such as "GET /orders/:id"
 * @param {string} [options.access] the guard to pass; "staff" by default
 * @param [options.schema] of the query or the body, which `handle` gets as `input`
 * @param {boolean} [options.creates] takes an Idempotency-Key
 * @param handle gets `{ id, input, token, user, restaurant, context }` and returns the reply
 */
export function route(call, options, handle) {
	const [method, path] = call.split(" ");
	return { access: "staff", ...options, method, matchPath: match(path), handle };
}
