import { randomUUID } from "node:crypto";
import {
	salesDays,
	salesQuerySchema,
	salesSummary,
	UNSOLD_STATUSES,
} from "@passbell/domain/sales.js";
import { wholeWeek } from "@passbell/domain/settings/hours.js";
import { withIds, withSettledPrinterIds } from "@passbell/domain/settings/lists.js";
import * as schemas from "@passbell/domain/settings/schemas.js";
import { localDate } from "@passbell/domain/time.js";
import { route } from "./route.js";

const identified = (entries) => withIds(entries, randomUUID);

export const officeRoutes = [
	route("GET /sales", { access: "admins", schema: salesQuerySchema }, readSales),
	route("GET /workflow", {}, ({ restaurant }) => restaurant.settings.workflow),
	route("PUT /workflow", { access: "admins", schema: schemas.workflowSchema }, saveWorkflow),
	...listRoutes("/opening-hours", "days", {
		schema: schemas.openingHoursSchema,
		settle: wholeWeek,
	}),
	...listRoutes("/zones", "zones", { schema: schemas.zonesSchema, readers: "admins" }),
	...listRoutes("/tables", "tables", { schema: schemas.tablesSchema }),
	...listRoutes("/auto-print-rules", "rules", {
		schema: schemas.printRulesSchema,
		settle: (rules, previous) => identified(withSettledPrinterIds(rules, previous)),
	}),
];

function readSales({ restaurant, input, context: { tenant, now } }) {
	const days = salesDays(input.range, now, tenant.timezone);
	const sales = restaurant.orders
		.all()
		.filter(({ status }) => !UNSOLD_STATUSES.includes(status))
		.map(({ createdAt, type, total }) => ({
			date: localDate(createdAt, tenant.timezone),
			type,
			gross: total,
			count: 1,
		}))
		.filter((sale) => days.some(({ date }) => date === sale.date));
	return salesSummary(days, sales);
}

function saveWorkflow({ restaurant, input }) {
	if (!restaurant.settings.workflow.pauseWhenUnwatched) restaurant.recordWatched();
	return restaurant.saveSetting("workflow", input);
}

function listRoutes(path, name, { schema, readers = "staff", settle = identified }) {
	return [
		route(`GET ${path}`, { access: readers }, ({ restaurant }) => ({
			[name]: restaurant.settings[name],
		})),
		route(`PUT ${path}`, { access: "admins", schema }, ({ restaurant, input }) => ({
			[name]: restaurant.saveSetting(name, settle(input[name], restaurant.settings[name])),
		})),
	];
}
