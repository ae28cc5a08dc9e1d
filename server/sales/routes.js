import { salesDays, salesQuerySchema, salesSummary } from "@passbell/domain/sales.js";
import { forAdmins } from "../http/access.js";
import { salesByDayAndType } from "./queries.js";

export async function salesRoutes(app, { db, clock }) {
	app.get("/sales", forAdmins({ querystring: salesQuerySchema }), async ({ restaurant, query }) => {
		const { id, timezone } = restaurant.tenant;
		const days = salesDays(query.range, clock.now(), timezone);
		return salesSummary(days, await salesByDayAndType(db, id, days));
	});
}
