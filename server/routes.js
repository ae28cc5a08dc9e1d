import { accountRoutes } from "./accounts/routes.js";
import { draftRoutes } from "./drafts/routes.js";
import { forAnyone } from "./http/access.js";
import { orderRoutes } from "./orders/routes.js";
import { ticketRoutes } from "./orders/ticketRoutes.js";
import { reservationRoutes } from "./reservations/routes.js";
import { salesRoutes } from "./sales/routes.js";
import { settingsRoutes } from "./settings/routes.js";
import { storefrontRoutes } from "./storefront/routes.js";
import { tenantRoutes } from "./tenants/routes.js";
import { createWrites } from "./tenants/writes.js";

const SUBJECTS = [
	accountRoutes,
	orderRoutes,
	ticketRoutes,
	draftRoutes,
	reservationRoutes,
	tenantRoutes,
	salesRoutes,
	settingsRoutes,
	storefrontRoutes,
];

/** Every route of the API. */
export async function routes(app, { db, clock }) {
	app.get("/health", forAnyone(), async () => {
		await db.query("SELECT 1");
		return { service: "passbell", status: "ok" };
	});

	const parts = { db, clock, ...createWrites({ db, clock }) };
	for (const subject of SUBJECTS) app.register(subject, parts);
}
