import { readFileSync } from "node:fs";

const DEFAULT_HOST = "127.0.0.1";
const DEFAULT_PORT = "8443";
const MAX_PORT = 65535;

export function databaseUrlFrom({ DATABASE_URL }) {
	if (!DATABASE_URL) {
		throw new Error("Set DATABASE_URL, such as postgres://passbell@localhost/passbell");
	}
	return DATABASE_URL;
}

/** `startServer`'s options, from environment variables. An empty variable counts as unset. */
export function serverOptionsFrom(env) {
	const options = {
		databaseUrl: databaseUrlFrom(env),
		host: env.HOST || DEFAULT_HOST,
		port: portFrom(env.PORT || DEFAULT_PORT),
		tls: certificateFrom(env),
		trustProxy: env.TRUST_PROXY || undefined,
	};
	if (!options.tls && !options.trustProxy) {
		throw new Error(
			"Set TLS_CERT_FILE and TLS_KEY_FILE to serve HTTPS, or TRUST_PROXY to the addresses of a proxy that does",
		);
	}
	return options;
}

function portFrom(text) {
	if (!/^\d+$/.test(text.trim()) || Number(text) > MAX_PORT) {
		throw new Error(`PORT must be a number from 0 to ${MAX_PORT}, not "${text}"`);
	}
	return Number(text);
}

function certificateFrom({ TLS_CERT_FILE, TLS_KEY_FILE }) {
	if (!TLS_CERT_FILE && !TLS_KEY_FILE) return undefined;
	if (!TLS_CERT_FILE || !TLS_KEY_FILE) throw new Error("Set both TLS_CERT_FILE and TLS_KEY_FILE");
	return { cert: readFileSync(TLS_CERT_FILE, "utf8"), key: readFileSync(TLS_KEY_FILE, "utf8") };
}
