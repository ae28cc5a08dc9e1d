/** Where the relay takes calls for an address: https://HOST:PORT/PATH is /api/HOST/PORT/PATH. */
export function relayPath(url) {
	return url.replace("https://", "/api/").replace(":", "/");
}
