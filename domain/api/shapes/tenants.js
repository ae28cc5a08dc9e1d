import * as v from "valibot";
import { currencyDecimals } from "../../money.js";
import { timezoneNamed } from "../../time.js";
import { described, instant, integer, wordSuchAs } from "./parts.js";
import { workflowShape } from "./settings.js";

export const tenantShape = v.object({
	id: v.string(),
	name: v.string(),
	timezone: v.pipe(
		v.string(),
		v.check((name) => timezoneNamed(name) !== undefined),
		v.examples(["Europe/Paris"]),
	),
	currency: v.pipe(
		v.string(),
		v.check((code) => currencyDecimals(code) !== undefined),
		v.examples(["EUR"]),
	),
	locale: v.pipe(v.string(), v.regex(/^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$/)),
	paused: v.boolean(),
	pausedUntil: v.nullable(instant),
	busyExtraMinutes: integer,
	busyUntil: v.nullable(instant),
	workflow: workflowShape,
});

export const refusingReasonShape = described(
	v.nullable(wordSuchAs(["paused", "closed", "unwatched"])),
	"Why the storefront takes no orders now, or null if it does",
);

export const tenantHealthShape = v.object({
	id: v.string(),
	name: v.string(),
	timezone: v.string(),
	reason: refusingReasonShape,
	lastSeenAt: described(v.nullable(instant), "When a tablet last watched, to within 30 seconds"),
	waiting: described(integer, "The orders in New, less those for later that don't ring yet"),
	oldestWaitingAt: described(v.nullable(instant), "When the first of those began to ring"),
	missedToday: described(integer, "Orders rejected as unanswered in the restaurant's own day"),
	failedTickets: described(integer, "Tickets of open orders that failed and were not reprinted"),
});
