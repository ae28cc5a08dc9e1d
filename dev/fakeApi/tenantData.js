import { draftDeadline, hasPassed, orderDeadline } from "@passbell/domain/deadlines.js";
import { MAX_MISSED_LISTED, missedAt } from "@passbell/domain/orders/answering.js";
import { isOutstanding } from "@passbell/domain/orders/balance.js";
import { wantedAt } from "@passbell/domain/orders/later.js";
import { awaitsSlip } from "@passbell/domain/orders/slips.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import { notFound } from "@passbell/domain/refusal.js";
import { MAX_LISTED } from "@passbell/domain/reservations/schemas.js";
import { matcherFor, orderKeys } from "@passbell/domain/search.js";
import { isWithin, toIso } from "@passbell/domain/time.js";
import pick from "lodash/pick.js";
import sortBy from "lodash/sortBy.js";
import sumBy from "lodash/sumBy.js";
import uniqueId from "lodash/uniqueId.js";
import { dishesIn, noteDishes } from "./dishes.js";
import { salesAmong } from "./sales.js";

/**
 * The queries of the server's subjects, over one tenant's data. A save replaces a field of `data`
 * and changes nothing inside one, so that a transaction can be dropped.
 */
export function storedIn(data) {
	const all = (table) => [...data[table].values()];

	function put(table, id, row) {
		data[table] = new Map(data[table]).set(id, row);
		return row;
	}

	function revise(name) {
		data.revisions = { ...data.revisions, [name]: data.revisions[name] + 1 };
	}

	const finding = (table, subject) => async (id) => {
		if (!data[table].has(id)) throw notFound(subject);
		return data[table].get(id);
	};

	const saving = (table) => async (row) => {
		revise(table);
		return put(table, row.id, row);
	};

	function changes(basis, isWanted) {
		if (basis.number > 0 && data.stamps[basis.number] !== basis.stamp) return null;
		const changeOf = ({ changeNumber: number }) => ({ number, stamp: data.stamps[number] });
		const orders = sortBy(all("orders").filter(isWanted), "changeNumber");
		return orders.map((order) => ({ order, change: changeOf(order) }));
	}

	const reservationsFrom = (start) =>
		sortBy(all("reservations"), "time").filter(({ time }) => Date.parse(time) >= start);

	const dueIds = (table, now) =>
		sortBy(deadlinesIn(data), "at")
			.filter((deadline) => deadline.table === table && hasPassed(deadline.at, now))
			.map(({ id }) => id);

	return {
		orders: {
			find: finding("orders", "order"),
			changedAfter: async (basis) => changes(basis, (order) => order.changeNumber > basis.number),
			onBoard: async ({ basis, after, dayStart, loadStart }) =>
				changes(
					basis,
					(order) =>
						order.changeNumber > after &&
						(isOpen(order) ||
							Date.parse(wantedAt(order)) >= dayStart ||
							awaitsSlip(order, dayStart) ||
							order.changeNumber > loadStart),
				),
			missedSince: async (instant) =>
				sortBy(all("orders"), missedAt)
					.filter((order) => Date.parse(missedAt(order)) >= instant)
					.reverse()
					.slice(0, MAX_MISSED_LISTED),
			nextNumber: () => String(data.orders.size + 1),
			async save(order) {
				if ([order, data.orders.get(order.id) ?? order].some(isOutstanding)) revise("outstanding");
				if (!data.orders.has(order.id)) noteDishes(data, order.items, Date.parse(order.createdAt));
				data.changeNumber += 1;
				data.stamps = [...data.stamps, uniqueId()];
				return put("orders", order.id, { ...order, changeNumber: data.changeNumber });
			},
		},

		payments: {
			async outstanding(before) {
				const orders = all("orders").filter(isOutstanding).reverse();
				return {
					orders: orders.filter(({ number }) => Number(number) < before),
					toCollect: totalDue(orders.filter(({ amountDue }) => amountDue > 0)),
					toRefund: totalDue(orders.filter(({ amountDue }) => amountDue < 0)),
				};
			},
		},

		dishes: dishesIn(data),

		drafts: {
			find: finding("drafts", "draft"),
			awaitingPayment: async () =>
				all("drafts").filter(({ state }) => state === "awaiting_payment"),
			save: saving("drafts"),
		},

		deadlines: {
			dueIds: async (table, now) => dueIds(table, now),
			findDue: async (table, id, now) =>
				dueIds(table, now).includes(id) ? data[table].get(id) : undefined,
		},

		reservations: {
			find: finding("reservations", "reservation"),
			between: async (span) =>
				reservationsFrom(span.start).filter(({ time }) => isWithin(span, time)),
			from: async (start) => reservationsFrom(start),
			unseenFrom: async (start) =>
				reservationsFrom(start)
					.filter(({ isUnseen }) => isUnseen)
					.slice(0, MAX_LISTED),
			save: saving("reservations"),
		},

		search: {
			async orders({ terms, openBelow, finishedBelow }) {
				const matches = matcherFor(terms);
				const found = all("orders")
					.filter((order) => order.number < (isOpen(order) ? openBelow : finishedBelow))
					.filter((order) => matches(orderKeys(order)));
				return sortBy(found, isOpen).reverse();
			},
		},

		// It never notices a rewind, which leaves a tablet to mark its own tickets.
		rewinds: { wasRewound: async () => false },

		sales: salesAmong(() => all("orders")),

		settings: {
			readSeveral: async (names) => pick(data.settings, names),
			read: async (name) => data.settings[name],
			async save(name, value) {
				data.settings = { ...data.settings, [name]: value };
				revise("settings");
				return value;
			},
		},

		tenant: {
			async savePauseAndBusy(tenant) {
				data.tenant = tenant;
				return tenant;
			},
			async recordWatched(now) {
				data.watchedAt = toIso(now);
			},
		},

		writeIds: {
			async settle(keyHash) {
				recordWrite(data, { keyHash, subject: null });
				return data.writeIds.get(keyHash.toString("hex"));
			},
		},

		idempotencyKeys: {
			find: async (keyHash) => data.idempotencyKeys.get(keyHash.toString("hex")),
			save: async (keyHash, first) => put("idempotencyKeys", keyHash.toString("hex"), first),
		},
	};
}

/** `{table, tenantId, id, at}` for each order and draft that has a deadline. */
export function deadlinesIn(data) {
	return Object.entries({ orders: orderDeadline, drafts: draftDeadline })
		.flatMap(([table, deadlineOf]) =>
			[...data[table].values()].map((row) => ({
				table,
				tenantId: row.tenantId,
				id: row.id,
				at: deadlineOf(row),
			})),
		)
		.filter(({ at }) => at !== null);
}

/** Returns whether the write's id is new. */
export function recordWrite(data, { keyHash, subject }) {
	const key = keyHash.toString("hex");
	if (data.writeIds.has(key)) return false;
	data.writeIds = new Map(data.writeIds).set(key, subject);
	return true;
}

function totalDue(orders) {
	return { count: orders.length, amount: Math.abs(sumBy(orders, "amountDue")) };
}
