import { CALLS } from "@passbell/domain/api/calls.js";
import { errorShape } from "@passbell/domain/api/shapes.js";
import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import axios from "axios";
import { is, unknown } from "valibot";

const TIMEOUT = 10 * SECOND;

/** Passbell's server did not answer, so a write may or may not have happened. */
export class NoReply extends Error {
	name = "NoReply";
}

/**
 * Returns `request(name, { id, query, body, key, shape, onDownloadProgress })`, which makes one of
 * `CALLS`. `key` is its Idempotency-Key, and `shape` takes the place of the call's own `reply`.
 * It resolves to the reply's body, and rejects with a Refusal or a NoReply.
 */
export function createApiClient({ device, apiUrl, token, tenantId, onLoginEnded }) {
	const http = axios.create({
		adapter: device.httpAdapter,
		baseURL: apiUrl,
		headers: { Authorization: token && `Bearer ${token}`, "X-Tenant-Id": tenantId },
		validateStatus: () => true,
	});

	async function send(config) {
		const deadline = new AbortController();
		const cancelDeadline = device.clock.after(TIMEOUT, () => deadline.abort());
		try {
			return await http.request({ ...config, signal: deadline.signal });
		} catch (cause) {
			const message = deadline.signal.aborted
				? "The server took too long to answer"
				: "Can’t reach the server. Check the connection.";
			throw new NoReply(message, { cause });
		} finally {
			cancelDeadline();
		}
	}

	return async function request(
		name,
		{ id, query, body = {}, key, shape, onDownloadProgress } = {},
	) {
		const { method, path, reply = unknown() } = CALLS[name];
		const { status, data } = await send({
			method,
			url: path.replace(":id", encodeURIComponent(id)),
			params: query,
			data: method === "GET" ? undefined : body,
			headers: { "Idempotency-Key": key },
			onDownloadProgress,
		});
		if (status < 300 && is(shape ?? reply, data)) return data;
		if (status >= 500) throw new NoReply("The server is unavailable right now");
		// A Wi-Fi login page or a proxy can answer with any status, 200 and 401 included.
		if (!is(errorShape, data)) throw new NoReply("This address didn’t answer as a Passbell server");

		const { code, message, fields } = data.error;
		if (code === "unauthenticated") onLoginEnded?.();
		throw new Refusal(code, message, fields);
	};
}
