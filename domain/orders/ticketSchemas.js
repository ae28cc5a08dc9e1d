import * as v from "valibot";
import { choice, flag, list, optionalText, record, requiredText } from "../validation.js";
import { MAX_PAPERS_A_CALL } from "./papers.js";
import { orderVersion } from "./schemas.js";
import { TICKET_KINDS } from "./tickets.js";

const MAX_ADDRESS_LENGTH = 300;
const MAX_PRINTERS = 200;

const deviceId = requiredText("Device ID");
const kind = choice("Kind", TICKET_KINDS);
const address = requiredText("Printer address", MAX_ADDRESS_LENGTH);

const paper = record({
	id: requiredText("Paper ID"),
	kind,
	ticketId: optionalText("Ticket ID"),
	printer: record({ id: requiredText("Printer ID"), address, name: requiredText("Printer name") }),
	isOnBackup: flag("On backup"),
	version: orderVersion,
	when: v.pipe(requiredText("When"), v.isoTimestamp("When must be an ISO 8601 time")),
});
const papers = list("Papers", paper, MAX_PAPERS_A_CALL);

export const claimSchema = record({
	deviceId,
	kinds: v.nullish(list("Kinds", kind, TICKET_KINDS.length), ["order", "cancellation"]),
	printerAddresses: v.nullish(list("Printer addresses", address, MAX_PRINTERS), []),
});

export const outcomeSchema = record({
	deviceId,
	state: choice("State", ["printed", "failed"]),
	reprint: v.nullish(flag("Reprint")),
	papers: v.nullish(papers, []),
});

export const papersSchema = record({ deviceId, papers });
