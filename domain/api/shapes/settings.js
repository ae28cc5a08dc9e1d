import * as v from "valibot";
import { ORDER_TYPES } from "../../orders/status.js";
import { LAYOUTS } from "../../printing/layouts.js";
import { WEEKDAYS } from "../../settings/hours.js";
import { PRINT_TRIGGERS } from "../../settings/schemas.js";
import { calendarDate, described, integer, minorUnits } from "./parts.js";

export const workflowShape = v.object({
	autoAccept: v.boolean(),
	defaultPrepMinutes: integer,
	usePreparing: v.boolean(),
	pauseWhenUnwatched: v.boolean(),
	answerMinutes: described(v.nullish(integer), "How long a new order may wait; null for no limit"),
	dayEndsAt: v.optional(described(integer, "The hour, 0 to 6, at which the business day ends")),
});

const intervals = v.array(v.object({ open: v.string(), close: v.string() }));
const dayShape = v.object({ day: described(v.picklist(WEEKDAYS), "0 is Sunday"), intervals });
const specialDayShape = v.object({ date: calendarDate, intervals });

export const zoneShape = v.object({
	id: v.string(),
	name: v.string(),
	fee: minorUnits,
	minOrder: minorUnits,
	active: v.boolean(),
});

export const tableShape = v.object({ id: v.string(), label: v.string(), seats: integer });

export const printRuleShape = v.object({
	id: v.string(),
	remotePrinterId: v.string(),
	trigger: v.picklist(PRINT_TRIGGERS),
	orderTypes: v.array(v.picklist(ORDER_TYPES)),
	copies: integer,
	layout: v.optional(described(v.picklist(LAYOUTS), "`kitchen` if absent")),
	categories: v.optional(described(v.array(v.string()), "Empty or absent for every item")),
});

export const hoursShape = v.object({ days: v.pipe(v.array(dayShape), v.length(WEEKDAYS.length)) });
export const specialDaysShape = v.object({ days: v.array(specialDayShape) });
export const zonesShape = v.object({ zones: v.array(zoneShape) });
export const tablesShape = v.object({ tables: v.array(tableShape) });
export const printRulesShape = v.object({ rules: v.array(printRuleShape) });
export const receiptShape = v.object({ header: v.string(), footer: v.string() });
