import * as v from "valibot";
import { RESERVATION_KINDS, RESERVATION_STATES } from "../../reservations/states.js";
import { described, instant, integer, textOrNull } from "./parts.js";

export const reservationShape = v.object({
	id: v.string(),
	tenantId: v.string(),
	kind: v.picklist(RESERVATION_KINDS),
	state: v.picklist(RESERVATION_STATES),
	name: textOrNull,
	partySize: integer,
	time: instant,
	seatedAt: v.nullable(instant),
	phone: textOrNull,
	tableLabel: textOrNull,
	note: textOrNull,
	isUnseen: v.optional(described(v.boolean(), "Made or cancelled online since staff last looked")),
	isCancelledOnline: v.optional(v.boolean()),
});

export const reservationListShape = v.object({ reservations: v.array(reservationShape) });
