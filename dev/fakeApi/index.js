import { EventEmitter } from "node:events";
import { createApi } from "../../server/api/createApi.js";
import { addOperator, addRestaurant } from "../testing/testRestaurant.js";
import { createSleepingTimer } from "./deadlines.js";
import { createHttpAdapter } from "./http.js";
import { createSocketFactory } from "./sockets.js";
import { createStorageInMemory } from "./storage.js";

const API_URL = "https://api.example.test";

const NO_LIMITS = {
	attemptSignIn: (_who, checkPassword) => checkPassword(),
	async countStorefrontCall() {},
};

/**
 * The server's own handlers over storage in memory, with the same face as `startServerProcess`.
 * It waits for nothing, so it answers while time stands still.
 */
export function createFakeApi({ clock }) {
	const changes = new EventEmitter().setMaxListeners(Infinity);
	const { storage, commands, takeBackup, nextDeadline } = createStorageInMemory({
		onTenantChanged(id) {
			changes.emit(id);
			resetTimer();
		},
	});
	const api = createApi({ storage, limits: NO_LIMITS, clock });
	const { changeTenant } = api;
	const resetTimer = createSleepingTimer({ storage, nextDeadline, changeTenant, clock });

	const server = {
		apiUrl: API_URL,
		clock,
		network: {
			httpAdapter: createHttpAdapter({ apiUrl: API_URL, api }),
			openSocket: createSocketFactory({ api, storage, clock, changes }),
		},
		addRestaurant: (details) => addRestaurant(server, details),
		addOperator: (restaurants) => addOperator(server, restaurants),
		takeBackup,
		/** Runs one of storage.js's admin commands. */
		ask: async (command, ...args) => commands[command](...args),
	};
	return server;
}
