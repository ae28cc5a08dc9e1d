import { orderShape } from "@passbell/domain/api/shapes.js";
import { SECOND } from "@passbell/domain/time.js";
import * as v from "valibot";

const RETRY_AFTER_REFUSAL = 5 * SECOND;

const changeShape = v.object({
	since: v.string(),
	cursor: v.string(),
	orders: v.array(orderShape),
});

/**
 * Listens for the server's word that something has changed, and hands `onNudge` the change itself
 * if it came along and can be read. Returns a function that hangs up.
 * Losing this socket costs only speed: the poll goes on, and it alone decides what is offline.
 */
export function listenForNudges({ device, apiUrl, token, tenantId, onNudge, onReconnect }) {
	const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
	const socket = device.openSocket(origin, {
		path: pathname,
		transports: ["websocket"],
		auth: { token, tenantId },
		forceNew: true,
	});

	socket.on("changed", (change) => onNudge(v.is(changeShape, change) ? change : undefined));
	socket.once("connect", () => {
		// Something may have changed between the first poll and now.
		onNudge();
		socket.on("connect", onReconnect);
	});

	// socket.io redials a dropped connection by itself, but not one that the server refused or closed.
	const stopRedialling = device.clock.every(RETRY_AFTER_REFUSAL, () => {
		if (!socket.active) socket.connect();
	});

	return function hangUp() {
		stopRedialling();
		socket.disconnect();
	};
}
