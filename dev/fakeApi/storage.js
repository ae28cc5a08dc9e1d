// server/storage.js, in memory.
import { randomUUID } from "node:crypto";
import { hasPassed } from "@passbell/domain/deadlines.js";
import { DEFAULT_WORKFLOW, tenantAt } from "@passbell/domain/ordering.js";
import { NO_RECEIPT_WORDS } from "@passbell/domain/printing/layouts.js";
import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import union from "lodash/union.js";
import pLimit from "p-limit";
import { newSecret, sha256 } from "../../server/secrets.js";
import { healthFactsIn } from "./healthFacts.js";
import { deadlinesIn, recordWrite, storedIn } from "./tenantData.js";

const hex = (hash) => hash.toString("hex");

/** Gives the storage, the admin commands that fill it, and the time of its next deadline. */
export function createStorageInMemory({ onTenantChanged }) {
	const tenants = new Map();
	const tenantIdsByKey = new Map();
	const users = new Map();
	const logins = new Map();
	const inTurn = pLimit(1);

	const userWithEmail = (email) => [...users.values()].find((user) => user.email === email);

	function restaurantOf(tenantId, now) {
		const { tenant, settings, watchedAt, changeNumber, stamps, revisions } = tenants.get(tenantId);
		const withWorkflow = { ...tenant, workflow: settings.workflow };
		return {
			tenant: tenantAt(withWorkflow, now),
			watchedAt,
			changeNumber,
			changeStamp: stamps.at(-1),
			revisions,
		};
	}

	const accounts = {
		async userWithPassword(email, password) {
			const user = userWithEmail(email);
			return user?.password === password ? user : null;
		},
		async tenantsOf(userId, now) {
			const theirs = users.get(userId).tenantIds.map((id) => restaurantOf(id, now).tenant);
			return theirs.sort((first, second) => first.name.localeCompare(second.name));
		},
		async startLogin(tokenHash, user, expiresAt) {
			logins.set(hex(tokenHash), { userId: user.id, expiresAt });
			return true;
		},
		async findLogin({ tokenHash, tenantId }, now) {
			const login = logins.get(hex(tokenHash));
			const user = users.get(login?.userId);
			if (!user) return null;
			const restaurant = user.tenantIds.includes(tenantId) ? restaurantOf(tenantId, now) : null;
			const hasOtherTenants = user.tenantIds.some((id) => id !== tenantId);
			return {
				user: { ...user, hasOtherTenants },
				restaurant,
				hasAdminLogin: true,
				expiresAt: login.expiresAt,
			};
		},
		async extendLogin(tokenHash, expiresAt) {
			logins.get(hex(tokenHash)).expiresAt = expiresAt;
		},
		async endLogin(tokenHash) {
			logins.delete(hex(tokenHash));
		},
		restaurantWithId: async (id, now) => restaurantOf(id, now),
		async restaurantWithKey(keyHash, now) {
			const tenantId = tenantIdsByKey.get(hex(keyHash));
			return tenantId ? restaurantOf(tenantId, now) : null;
		},
	};

	async function transaction({ tenantId, now, write }, work) {
		const data = tenants.get(tenantId);
		// What is saved lies over the data, and nobody else sees it until the work is done.
		const changes = Object.create(data);
		const { days, specialDays, rules, soldOut } = data.settings;
		const result = await work({
			...restaurantOf(tenantId, now),
			hours: { days, specialDays },
			rules,
			soldOut,
			isRepeat: write && !recordWrite(changes, write),
			stored: storedIn(changes),
		});
		Object.assign(data, changes);
		if (Object.keys(changes).length > 0) onTenantChanged(tenantId);
		return result;
	}

	const deadlines = () => [...tenants.values()].flatMap(deadlinesIn);
	const nextDeadline = () => Math.min(...deadlines().map(({ at }) => Date.parse(at)));

	const storage = {
		accounts,
		async checkHealth() {},
		tenantsWithDue: async (now) => deadlines().filter(({ at }) => hasPassed(at, now)),
		async healthFactsFor({ userId, now }) {
			const theirs = await accounts.tenantsOf(userId, now);
			return theirs.map(({ id }) => ({
				...restaurantOf(id, now),
				...healthFactsIn(tenants.get(id)),
			}));
		},
		ofTenant: (tenantId) => storedIn(tenants.get(tenantId)),
		withTenantLocked: (change, work) => inTurn(() => transaction(change, work)),
	};

	const commands = {
		addTenant(details) {
			const [id, storefrontKey] = [randomUUID(), newSecret()];
			tenants.set(id, newTenantData({ ...details, id }));
			tenantIdsByKey.set(hex(sha256(storefrontKey)), id);
			return { id, storefrontKey };
		},
		editTenant(tenantId, details) {
			const data = tenants.get(tenantId);
			data.tenant = { ...data.tenant, ...details };
			onTenantChanged(tenantId);
		},
		addUser(details) {
			const id = randomUUID();
			users.set(id, { ...details, id });
		},
		grantTenants({ email, tenantIds }) {
			const user = userWithEmail(email);
			user.tenantIds = union(user.tenantIds, tenantIds);
		},
		revokeTenants({ email, tenantIds }) {
			const user = userWithEmail(email);
			user.tenantIds = user.tenantIds.filter((id) => !tenantIds.includes(id));
			if (user.tenantIds.length > 0) return;
			for (const [key, { userId }] of logins) if (userId === user.id) logins.delete(key);
		},
		setRole({ email, role }) {
			userWithEmail(email).role = role;
		},
		removeUser({ email }) {
			users.delete(userWithEmail(email).id);
		},
	};

	/** Gives the function that takes every tenant's data back to what it is now. */
	function takeBackup() {
		const copies = [...tenants].map(([id, data]) => [id, { ...data }]);
		return () => copies.forEach(([id, data]) => tenants.set(id, { ...data }));
	}

	return { storage, commands, takeBackup, nextDeadline };
}

function newTenantData(details) {
	return {
		tenant: { ...details, paused: false, pausedUntil: null, busyExtraMinutes: 0, busyUntil: null },
		settings: {
			workflow: DEFAULT_WORKFLOW,
			days: ALWAYS_OPEN,
			specialDays: [],
			zones: [],
			tables: [],
			rules: [],
			soldOut: [],
			receipt: NO_RECEIPT_WORDS,
		},
		watchedAt: null,
		changeNumber: 0,
		stamps: ["0"],
		revisions: { drafts: 0, outstanding: 0, reservations: 0, settings: 0 },
		orders: new Map(),
		orderedItems: [],
		drafts: new Map(),
		reservations: new Map(),
		idempotencyKeys: new Map(),
		writeIds: new Map(),
	};
}
