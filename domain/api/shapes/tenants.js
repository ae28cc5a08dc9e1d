import * as v from "valibot";
import { currencyDecimals } from "../../money.js";
import { timezoneNamed } from "../../time.js";
import { instant, integer } from "./parts.js";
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
