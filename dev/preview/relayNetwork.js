import axios from "axios";
import { io } from "socket.io-client";
import { relayPath } from "./relayPath.js";

/** The app's two network parts, for a browser, which would not trust the dev server's certificate. */
export function networkThrough(relayUrl) {
	const send = axios.getAdapter("xhr");
	return {
		httpAdapter: (config) => send({ ...config, baseURL: relayUrl + relayPath(config.baseURL) }),
		openSocket: (origin, options) =>
			io(relayUrl, { ...options, path: relayPath(origin + options.path) }),
	};
}
