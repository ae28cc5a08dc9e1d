export { reservationShape, tableShape } from "@passbell/domain/api/shapes.js";

export function createReservationsApi(request) {
	return {
		fetchTables: async () => (await request("getTables")).tables,
		fetchDay: async (date) => (await request("listReservations", { query: { date } })).reservations,
	};
}
