import dns from "node:dns/promises";
import https from "node:https";
import { SECOND } from "@passbell/domain/time.js";
import { Webhook } from "standardwebhooks";
import { createHostLookup } from "./hostLookup.js";

const ANSWER_SECONDS = 10;
const IDLE_CONNECTION_KEPT = 4 * SECOND;

export function createSender({ clock }) {
	const agent = new https.Agent({
		keepAlive: true,
		timeout: IDLE_CONNECTION_KEPT,
		autoSelectFamily: true,
		lookup: createHostLookup(dns.lookup),
	});
	let isClosed = false;

	/** Resolves to the reply's status. Node follows no redirect. */
	function post(url, headers, body) {
		const signal = AbortSignal.timeout(ANSWER_SECONDS * SECOND);
		return new Promise((resolve, reject) => {
			const request = https.request(url, { method: "POST", headers, agent, signal }, (reply) => {
				discardBody(reply);
				resolve(reply.statusCode);
			});
			request.on("error", reject).end(body);
		});
	}

	return {
		/** Resolves to null, or to why the receiver didn't take it, in words that hold no address. */
		async send({ id, type, timestamp, data, url, secret }) {
			if (isClosed) return "The server is stopping";
			const body = JSON.stringify({ type, timestamp, data });
			const sentAt = new Date(clock.now());
			const headers = {
				"content-type": "application/json",
				"user-agent": "Passbell",
				"webhook-id": id,
				"webhook-timestamp": Math.floor(sentAt / SECOND),
				"webhook-signature": new Webhook(secret).sign(id, sentAt, body),
			};
			try {
				const status = await post(url, headers, body);
				return status >= 200 && status < 300 ? null : `HTTP ${status}`;
			} catch (error) {
				if (error.name === "AbortError") return `No answer in ${ANSWER_SECONDS} seconds`;
				return error.code ?? error.name;
			}
		},

		/** Cuts off the calls under way. */
		close() {
			isClosed = true;
			agent.destroy();
		},
	};
}

/** A short body leaves the connection fit for the next event. A long one may have no end. */
function discardBody(reply) {
	reply.resume();
	setImmediate(() => {
		if (!reply.complete) reply.destroy();
	});
}
