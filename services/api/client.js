import { Refusal } from "@passbell/domain/refusal.js";
import { SECOND } from "@passbell/domain/time.js";
import axios from "axios";
import { is } from "valibot";
import { errorShape } from "./shapes.js";

const TIMEOUT = 10 * SECOND;
const LOGIN_ENDED = ["unauthenticated", "admin_login_disabled"];

/** Passbell's server did not answer, so a write may or may not have happened. */
export class NoReply extends Error {
	name = "NoReply";
}

/**
 * Returns `request(config)`, which takes an axios config plus the `shape` of a good reply.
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

	return async function request({ shape, ...config }) {
		const { status, data } = await send(config);
		if (status < 300 && is(shape, data)) return data;
		if (status >= 500) throw new NoReply("The server is unavailable right now");
		// A Wi-Fi login page or a proxy can answer with any status, 200 and 401 included.
		if (!is(errorShape, data)) throw new NoReply("This address didn’t answer as a Passbell server");

		const { code, message, fields } = data.error;
		if (LOGIN_ENDED.includes(code)) onLoginEnded?.();
		throw new Refusal(code, message, fields);
	};
}
