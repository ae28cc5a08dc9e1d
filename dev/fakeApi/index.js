import { addOperator, addRestaurant } from "../testing/testRestaurant.js";
import { createAccounts } from "./accounts.js";
import { createHttpAdapter } from "./http.js";
import { createSocketFactory } from "./sockets.js";

const API_URL = "https://api.example.test";

/**
 * The API in memory, with the same face as `startServerProcess`. It holds storage and takes every
 * rule from domain/. It uses no timer and no I/O, so it answers while time stands still.
 */
export function createFakeApi({ clock }) {
	const accounts = createAccounts(clock);

	const api = {
		apiUrl: API_URL,
		clock,
		network: {
			httpAdapter: createHttpAdapter({ apiUrl: API_URL, accounts }),
			openSocket: createSocketFactory(accounts),
		},
		addRestaurant: (details) => addRestaurant(api, details),
		addOperator: (restaurants) => addOperator(api, restaurants),
		/** Runs addTenant, addUser or removeUser. */
		ask: async (command, details) => accounts.commands[command](details),
	};
	return api;
}
