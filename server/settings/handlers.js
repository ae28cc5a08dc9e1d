import { randomUUID } from "node:crypto";
import { wholeWeek } from "@passbell/domain/settings/hours.js";
import { withDays } from "@passbell/domain/settings/hoursEditing.js";
import {
	withIds,
	withSettledPrinterIds,
	withStoredFields,
} from "@passbell/domain/settings/lists.js";

export const settingsHandlers = {
	getHours: readingList("days"),
	saveHours: savingList("days", wholeWeek),
	changeHours: savingList("days", (days, { hours }) => wholeWeek(withDays(hours, days))),
	getZones: readingList("zones"),
	saveZones: savingList("zones", (zones) => withIds(zones, randomUUID)),
	getTables: readingList("tables"),
	saveTables: savingList("tables", (tables) => withIds(tables, randomUUID)),
	getPrintRules: readingList("rules"),
	savePrintRules: savingList("rules", settledRules),

	getWorkflow: async (_request, { tenant }) => tenant.workflow,

	async saveWorkflow({ body }, { stored, tenant }) {
		return stored.settings.save("workflow", withStoredFields(body, tenant.workflow));
	},
};

/** For a setting that travels as `{ [name]: [...] }`. */
function readingList(name) {
	return async (_request, { stored }) => ({ [name]: await stored.settings.read(name) });
}

/** `settle(sent, context)` turns the list that was sent into the one that is kept. */
function savingList(name, settle) {
	return async ({ body }, context) => ({
		[name]: await context.stored.settings.save(name, settle(body[name], context)),
	});
}

function settledRules(sent, { rules }) {
	const storedRule = ({ id }) => rules.find((rule) => rule.id === id);
	const wholeRules = sent.map((rule) => withStoredFields(rule, storedRule(rule)));
	return withIds(withSettledPrinterIds(wholeRules, rules), randomUUID);
}
