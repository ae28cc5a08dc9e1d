import { randomUUID } from "node:crypto";
import { wholeWeek, withDays } from "@passbell/domain/settings/hours.js";
import {
	withIds,
	withSettledPrinterIds,
	withStoredFields,
} from "@passbell/domain/settings/lists.js";
import { inDateOrder, withSpecialDays } from "@passbell/domain/settings/specialDays.js";
import { changesForWeek } from "@passbell/domain/settings/specialNights.js";
import { localDate } from "@passbell/domain/time.js";

export const settingsHandlers = {
	getHours: readingList("days"),
	saveHours: savingList("days", wholeWeek),
	getSpecialDays: readingList("specialDays", "days"),
	saveSpecialDays: savingList("specialDays", inDateOrder, "days"),
	changeSpecialDays: savingList("specialDays", changedSpecialDays, "days"),
	getZones: readingList("zones"),
	saveZones: savingList("zones", (zones) => withIds(zones, randomUUID)),
	getTables: readingList("tables"),
	saveTables: savingList("tables", (tables) => withIds(tables, randomUUID)),
	getPrintRules: readingList("rules"),
	savePrintRules: savingList("rules", settledRules),

	async changeHours({ body }, context) {
		const { hours, stored } = context;
		const days = wholeWeek(withDays(hours.days, body.days));
		const specialDays = changedSpecialDays(changesForWeek(days, hours), context);
		await stored.settings.save("specialDays", specialDays);
		return { days: await stored.settings.save("days", days) };
	},

	getReceipt: (_request, { stored }) => stored.settings.read("receipt"),

	async saveReceipt({ body }, { stored: { settings } }) {
		return settings.save("receipt", withStoredFields(body, await settings.read("receipt")));
	},

	getWorkflow: async (_request, { tenant }) => tenant.workflow,

	async saveWorkflow({ body }, { stored, tenant }) {
		return stored.settings.save("workflow", withStoredFields(body, tenant.workflow));
	},
};

/** For a setting that travels as `{ [field]: [...] }`. */
function readingList(name, field = name) {
	return async (_request, { stored }) => ({ [field]: await stored.settings.read(name) });
}

/** `settle(sent, context)` turns the list that was sent into the one that is kept. */
function savingList(name, settle, field = name) {
	return async ({ body }, context) => ({
		[field]: await context.stored.settings.save(name, settle(body[field], context)),
	});
}

function changedSpecialDays(changes, { hours, tenant, now }) {
	return withSpecialDays(hours.specialDays, changes, localDate(now, tenant.timezone));
}

function settledRules(sent, { rules }) {
	const storedRule = ({ id }) => rules.find((rule) => rule.id === id);
	const wholeRules = sent.map((rule) => withStoredFields(rule, storedRule(rule)));
	return withIds(withSettledPrinterIds(wholeRules, rules), randomUUID);
}
