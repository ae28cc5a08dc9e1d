export { reservationShape, tableShape } from "@passbell/domain/api/shapes.js";

/** Each write resolves to `{reservation, warnings}`. */
export function createReservationsApi(request) {
	return {
		fetchTables: async () => (await request("getTables")).tables,
		fetchDay: async (date) => (await request("listReservations", { query: { date } })).reservations,

		/** The same key with the same fields gets the first reply again, and adds nothing. */
		add: (body, key) => request("addReservation", { body, key }),
		change: (id, body) => request("changeReservation", { id, body }),
	};
}
