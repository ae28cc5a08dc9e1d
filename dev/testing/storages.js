import { migrate } from "../../server/database/migrate.js";
import { openDatabase } from "../../server/database/pool.js";
import { createStorage } from "../../server/storage.js";
import { addTenant } from "../../server/tenants/manage.js";
import { createThrowAwayDatabase } from "../database.js";
import { createStorageInMemory } from "../fakeApi/storage.js";

const TENANT = { name: "The Copper Pot", timezone: "UTC", currency: "GBP", locale: "en-GB" };

/** Call it at the top of a test file. Each function gives `{storage, tenant}` with a new tenant. */
export function setUpStorages() {
	let database;
	let db;

	beforeAll(async () => {
		database = await createThrowAwayDatabase();
		await migrate(database.url);
		db = openDatabase(database.url);
	});

	afterAll(async () => {
		await db?.close();
		await database?.drop();
	});

	return {
		async inPostgres() {
			return { storage: createStorage(db), tenant: await addTenant(db, TENANT) };
		},

		async inMemory() {
			const { storage, commands } = createStorageInMemory({ onTenantChanged() {} });
			return { storage, tenant: commands.addTenant(TENANT) };
		},
	};
}
