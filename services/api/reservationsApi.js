import { RESERVATION_STATES } from "@passbell/domain/reservations/states.js";
import * as v from "valibot";
import { instant, textOrNull } from "./shapes.js";

export const tableShape = v.object({ id: v.string(), label: v.string(), seats: v.number() });

export const reservationShape = v.object({
	id: v.string(),
	kind: v.picklist(["booking", "walkin"]),
	state: v.picklist(RESERVATION_STATES),
	name: textOrNull,
	partySize: v.number(),
	time: instant,
	seatedAt: v.nullable(instant),
	phone: textOrNull,
	tableLabel: textOrNull,
	note: textOrNull,
});

const tablesShape = v.object({ tables: v.array(tableShape) });
const dayShape = v.object({ reservations: v.array(reservationShape) });
const savedShape = v.object({
	reservation: reservationShape,
	warnings: v.array(v.object({ message: v.string() })),
});

/** Each write resolves to `{reservation, warnings}`. */
export function createReservationsApi(request) {
	const post = (url, data, headers) =>
		request({ method: "post", url, data, headers, shape: savedShape });

	return {
		fetchTables: async () => (await request({ url: "/tables", shape: tablesShape })).tables,

		async fetchDay(date) {
			const day = await request({ url: "/reservations", params: { date }, shape: dayShape });
			return day.reservations;
		},

		/** The same key with the same fields gets the first reply again, and adds nothing. */
		add: (fields, key) => post("/reservations", fields, { "Idempotency-Key": key }),
		change: (id, fields) => post(`/reservations/${id}`, fields),
	};
}
