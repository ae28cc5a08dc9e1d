import * as v from "valibot";
import { DETAILS } from "../../changes/record.js";
import { described, integer, minorUnits, textOrNull } from "./parts.js";

const lineShape = v.object({
	name: v.string(),
	modifiers: v.array(v.string()),
	note: textOrNull,
	category: textOrNull,
	was: described(integer, "How many there were"),
	qty: described(integer, "How many there are"),
	inAll: described(integer, "How many of that dish there are, with any note or modifiers"),
});

const alteredFields = v.partial(
	v.object({ ...v.entriesFromList(DETAILS, textOrNull), total: minorUnits }),
);

const shareFields = {
	lineIndexes: described(v.array(integer), "Which of the change's lines"),
	isEmptied: described(v.boolean(), "They leave the ticket with nothing"),
};

export const changeShape = v.object({
	version: described(integer, "The order's, once changed"),
	lines: v.array(lineShape),
	before: alteredFields,
	after: alteredFields,
	amountDue: integer,
	isPutOff: described(v.boolean(), "It took the order back from the kitchen until later"),
	isSentBack: described(v.boolean(), "It added a dish to a ready order, which undid Ready"),
	shares: v.array(v.object({ ticketId: v.string(), ...shareFields })),
});

/** What a CHANGED slip says. It holds no customer's details. */
export const slipChangeShape = v.object({ version: integer, ...shareFields });
