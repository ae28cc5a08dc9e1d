import { Agent } from "node:https";
// By its path, because under jest-expo plain "axios" is the browser build, with no http adapter.
import axios from "axios/dist/node/axios.cjs";
import { io } from "socket.io-client";

/** The app's two network parts, for Node, trusting one self-signed certificate. */
export function networkTrusting(ca) {
	const httpsAgent = new Agent({ ca, keepAlive: true });
	const send = axios.getAdapter("http");
	return {
		httpAdapter: (config) => send({ ...config, httpsAgent, proxy: false, maxRedirects: 0 }),
		openSocket: (url, options) => io(url, { ...options, ca, forceNew: true }),
	};
}

/** An axios instance for a server from `startServerProcess`. */
export function apiClient({ apiUrl, network }, { token, tenantId } = {}) {
	const client = axios.create({
		baseURL: apiUrl,
		adapter: network.httpAdapter,
		headers: { Authorization: token && `Bearer ${token}`, "X-Tenant-Id": tenantId },
	});
	client.interceptors.response.use(undefined, (error) => Promise.reject(withoutSockets(error)));
	return client;
}

/** Sockets refer to each other, and a Jest worker crashes on reporting an error that holds one. */
function withoutSockets(error) {
	for (const part of [error, error.response]) {
		delete part?.config;
		delete part?.request;
	}
	return error;
}
