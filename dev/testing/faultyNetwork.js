import { Refusal } from "@passbell/domain/refusal.js";
import { EventEmitter } from "eventemitter3";

const isWrite = (config) => config.method !== "get";
const isPoll = (config) => config.method === "get" && config.url === "/orders";
const never = () => new Promise(() => {});
const unreachable = () => Promise.reject(new Error("Network Error"));
const reply = (config, status, data) => ({ config, status, data, headers: {} });

/**
 * One tablet's link to the real server or the fake API, with the faults of restaurant Wi-Fi.
 * A fault is `(config, send) => response`. While a lasting one is on, no nudge gets through.
 */
export function createFaultyNetwork({ httpAdapter: send, openSocket }) {
	const requests = [];
	const sockets = [];
	const oneOffs = [];
	let lastingFault = null;
	let dropsNudges = false;

	/** Applies `fault` to the next request that `matches`. */
	function once(matches, fault) {
		oneOffs.push({ matches, fault });
	}

	/** The server deals with the request at once, but its reply waits for `release()`. */
	function holdNextReply(matches, overrides) {
		const events = new EventEmitter();
		const released = new Promise((resolve) => events.once("release", resolve));
		once(matches, async (config) => {
			const response = await send({ ...config, ...overrides });
			events.emit("held");
			await released;
			return response;
		});
		return {
			held: new Promise((resolve) => events.once("held", resolve)),
			release: () => events.emit("release"),
		};
	}

	/** The tablet sees the write fail, but the request is still on its way until `arrive()`. */
	function delayNextWrite() {
		const request = {};
		once(isWrite, (config) => {
			request.arrive = () => send(config);
			return unreachable();
		});
		return request;
	}

	return {
		/** The axios config of every request so far. */
		requests,

		async httpAdapter(config) {
			requests.push(config);
			const position = oneOffs.findIndex(({ matches }) => matches(config));
			const fault = position >= 0 ? oneOffs.splice(position, 1)[0].fault : lastingFault;
			return fault ? fault(config, send) : send(config);
		},

		openSocket(url, options) {
			const socket = openSocket(url, options);
			const listen = socket.on.bind(socket);
			const unlessDropped = (listener) => (change) =>
				lastingFault || dropsNudges || listener(change);
			socket.on = (event, listener) =>
				listen(event, event === "changed" ? unlessDropped(listener) : listener);
			sockets.push(socket);
			return socket;
		},

		cut() {
			lastingFault = unreachable;
		},
		stall() {
			lastingFault = ({ signal }) =>
				new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
		},
		answerAllWith(status, data) {
			lastingFault = (config) => reply(config, status, data);
		},
		dropNudges() {
			dropsNudges = true;
		},
		restore() {
			lastingFault = null;
			dropsNudges = false;
		},

		once,
		holdNextReply,
		delayNextWrite,
		holdNextPoll: (params) => holdNextReply(isPoll, params && { params }),
		holdNextWrite: () => holdNextReply(isWrite),
		dropNextWrite: () => once(isWrite, unreachable),
		loseNextWriteReply: () => once(isWrite, (config) => send(config).then(unreachable)),
		refuseNextWrite(refusal = new Refusal("not_allowed", "The server said no")) {
			once(isWrite, (config) => reply(config, refusal.status, refusal.toReply()));
		},

		/** For a tablet that is switched off. */
		close() {
			lastingFault = never;
			sockets.forEach((socket) => socket.disconnect());
		},
	};
}
