import { DEFAULT_WORKFLOW, tenantAt } from "@passbell/domain/ordering.js";
import { notFound, Refusal } from "@passbell/domain/refusal.js";
import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { toIso } from "@passbell/domain/time.js";
import { invalidField } from "@passbell/domain/validation.js";

/** All that is stored for one tenant. */
export function createRestaurant(details, clock) {
	const listeners = new Set();
	const firstCalls = new Map();
	const counters = { orders: 0, drafts: 0, reservations: 0, settings: 0 };
	const settings = {
		workflow: DEFAULT_WORKFLOW,
		days: ALWAYS_OPEN,
		zones: [],
		tables: [],
		rules: [],
	};
	let tenant = {
		...details,
		paused: false,
		pausedUntil: null,
		busyExtraMinutes: 0,
		busyUntil: null,
	};
	let watchedAt = null;

	const nudge = () => listeners.forEach((listener) => listener());

	function countChange(name) {
		counters[name] += 1;
		nudge();
	}

	function createTable(name, subject, stamp = (row) => row) {
		const rows = new Map();
		return {
			all: () => [...rows.values()],
			nextNumber: () => String(rows.size + 1),

			find(id) {
				if (!rows.has(id)) throw notFound(subject);
				return rows.get(id);
			},

			/** The rules return the stored object itself when nothing has changed. */
			save(row) {
				if (row !== rows.get(row.id)) {
					countChange(name);
					rows.set(row.id, stamp(row));
				}
				return rows.get(row.id);
			},
		};
	}

	return {
		counters,
		settings,
		orders: createTable("orders", "order", (order) => ({
			...order,
			changeNumber: counters.orders,
		})),
		drafts: createTable("drafts", "draft"),
		reservations: createTable("reservations", "reservation"),

		/** What the rules need to know. */
		context() {
			const { workflow, days: hours, rules, tables } = settings;
			const now = clock.now();
			return {
				tenant: tenantAt({ ...tenant, workflow }, now),
				hours,
				rules,
				tables,
				watchedAt,
				now,
			};
		},

		saveTenant(changed) {
			tenant = changed;
			nudge();
			return tenant;
		},

		saveSetting(name, value) {
			settings[name] = value;
			countChange("settings");
			return value;
		},

		recordWatched() {
			watchedAt = toIso(clock.now());
		},

		once(key, request, create) {
			if (!key) throw invalidField("Idempotency-Key", "The Idempotency-Key header is required");
			if (!firstCalls.has(key)) firstCalls.set(key, { request, reply: create() });
			if (firstCalls.get(key).request === request) return firstCalls.get(key).reply;
			throw new Refusal("key_reused", "This Idempotency-Key was used for another request");
		},

		onChange(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
	};
}
