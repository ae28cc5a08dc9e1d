import { randomUUID } from "node:crypto";
import { wholeWeek } from "@passbell/domain/settings/hours.js";
import { withIds, withSettledPrinterIds } from "@passbell/domain/settings/lists.js";
import {
	openingHoursSchema,
	printRulesSchema,
	tablesSchema,
	workflowSchema,
	zonesSchema,
} from "@passbell/domain/settings/schemas.js";
import { forAdmins, forStaff } from "../http/access.js";
import { recordWatched } from "../tenants/queries.js";
import { readSetting, saveSetting } from "./queries.js";

const identified = (entries) => withIds(entries, randomUUID);

/** Settings that travel as `{ [name]: [...] }`. `settle` turns what was sent into what is kept. */
const LISTS = [
	{
		url: "/opening-hours",
		name: "days",
		schema: openingHoursSchema,
		readers: forStaff,
		settle: wholeWeek,
	},
	{ url: "/zones", name: "zones", schema: zonesSchema, readers: forAdmins, settle: identified },
	{ url: "/tables", name: "tables", schema: tablesSchema, readers: forStaff, settle: identified },
	{
		url: "/auto-print-rules",
		name: "rules",
		schema: printRulesSchema,
		readers: forStaff,
		settle: (rules, context) => identified(withSettledPrinterIds(rules, context.rules)),
	},
];

export async function settingsRoutes(app, { db, write }) {
	for (const { url, name, schema, readers, settle } of LISTS) {
		app.get(url, readers(), async ({ tenantId }) => ({
			[name]: await readSetting(db, tenantId, name),
		}));
		app.put(url, forAdmins({ body: schema }), (request) =>
			write(request, async (context) => ({
				[name]: await saveSetting(context, name, settle(request.body[name], context)),
			})),
		);
	}

	app.get("/workflow", forStaff(), async ({ restaurant }) => restaurant.tenant.workflow);

	app.put("/workflow", forAdmins({ body: workflowSchema }), (request) =>
		write(request, async (context) => {
			const { tx, tenant, now } = context;
			// Polls aren't recorded while the unwatched switch is off, so its five minutes start here.
			if (!tenant.workflow.pauseWhenUnwatched) await recordWatched(tx, tenant.id, now);
			return saveSetting(context, "workflow", request.body);
		}),
	);
}
