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
	return axios.create({
		baseURL: apiUrl,
		adapter: network.httpAdapter,
		headers: { Authorization: token && `Bearer ${token}`, "X-Tenant-Id": tenantId },
	});
}
