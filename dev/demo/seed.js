import { randomUUID } from "node:crypto";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { withIds } from "@passbell/domain/settings/lists.js";
import { addUser } from "../../server/accounts/manage.js";
import { openDatabase } from "../../server/database/pool.js";
import { sha256 } from "../../server/secrets.js";
import { lockTenant } from "../../server/storage.js";
import { addTenant } from "../../server/tenants/manage.js";
import {
	DEMO_LOGINS,
	DEMO_PRINT_RULES,
	DEMO_RESTAURANTS,
	DEMO_TABLES,
	PATIENT_WORKFLOW,
} from "./restaurants.js";
import { seedOrders } from "./seedOrders.js";
import { seedReservations } from "./seedReservations.js";

/**
 * Adds the demo data that a migrated database lacks, and leaves alone what it has.
 * @returns the demo restaurants, each with its `id`
 */
export async function seedDemo(databaseUrl, now) {
	const db = openDatabase(databaseUrl);
	try {
		const restaurants = await Promise.all(
			DEMO_RESTAURANTS.map((restaurant) =>
				db.transaction((tx) => seedRestaurant(tx, restaurant, now)),
			),
		);
		await addMissingLogins(db, restaurants);
		return restaurants;
	} finally {
		await db.close();
	}
}

async function seedRestaurant(tx, restaurant, now) {
	const [existing] = await tx.query("SELECT id FROM tenants WHERE name = $1", [restaurant.name]);
	const { id } = existing ?? (await addRestaurant(tx, restaurant, now));
	// The server keeps only a key's hash, so the stand-in page needs one that it knows already.
	await tx.query("UPDATE tenants SET storefront_key_hash = $2 WHERE id = $1", [
		id,
		sha256(restaurant.storefrontKey),
	]);

	const context = { ...(await lockTenant(tx, id, now)), tx, now };
	await seedOrders(restaurant, context);
	await seedReservations(restaurant, context);
	return { ...restaurant, id };
}

async function addRestaurant(tx, restaurant, now) {
	const tenant = await addTenant(tx, restaurant);
	const { stored } = await lockTenant(tx, tenant.id, now);
	const lists = { zones: restaurant.zones, tables: DEMO_TABLES, rules: DEMO_PRINT_RULES };
	for (const [name, entries] of Object.entries(lists)) {
		await stored.settings.save(name, withIds(entries, randomUUID));
	}
	await stored.settings.save("receipt", restaurant.receipt);
	await stored.settings.save("workflow", { ...DEFAULT_WORKFLOW, ...PATIENT_WORKFLOW });
	return tenant;
}

async function addMissingLogins(db, restaurants) {
	const allIds = restaurants.map(({ id }) => id);
	for (const [role, login] of Object.entries(DEMO_LOGINS)) {
		const [existing] = await db.query("SELECT id FROM users WHERE email = $1", [login.email]);
		const tenantIds = role === "operator" ? allIds : [allIds[0]];
		if (!existing) await addUser(db, { ...login, role, tenantIds });
	}
}
