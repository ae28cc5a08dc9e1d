import { MINUTE } from "@passbell/domain/time.js";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

const HOSTS_KEPT = 10_000;

/**
 * Makes the `lookup` option of a request. Node looks up only two names at a time, so receivers
 * with dead name servers could hold up everyone's, PostgreSQL's included. Receivers therefore take
 * turns at one of the two, and a host that has been found before never waits.
 * @param lookUp `lookup` from node:dns/promises
 */
export function createHostLookup(lookUp) {
	const inTurn = pLimit(1);
	const addresses = new LRUCache({
		max: HOSTS_KEPT,
		ttl: MINUTE,
		allowStale: true,
		fetchMethod: (host) => inTurn(() => lookUp(host, { all: true })),
	});

	return function lookup(host, _options, callback) {
		addresses.fetch(host).then((found) => callback(null, found), callback);
	};
}
