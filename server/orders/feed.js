// A tenant's change numbers are given out under its lock, so they commit in order: whoever can see
// change 7 can see every change before it. That is why a cursor never skips anything.
//
// A database that has gone back in time gives out the same numbers again, so each change also gets
// a stamp. A cursor is taken only if the database has the change that it stands on.
//
// A cursor is "AFTER.STAMP", where AFTER is the last change that the reader has. Between the pages
// of a fresh load it is "AFTER-START.STAMP", where START is the last change before the load began.
// The stamp is that of the later change.
import { businessDayAt } from "@passbell/domain/businessDay.js";
import { invalidField } from "@passbell/domain/validation.js";

export const FEED_PAGE_SIZE = 200;

const BEFORE_ANY_CHANGE = { number: 0, stamp: null };

/** The context's change was read before this call, so it is not ahead of the orders. */
export async function readFeed(since, context) {
	const { stored, tenant, now } = context;
	const latest = latestCursor(context);
	const { after, loadStart, basis } = parseCursor(since ?? `0-${latest}`);
	if (since === latest) return { orders: [], cursor: since, hasMore: false };

	const isLoading = loadStart !== undefined;
	const dayStart = isLoading && businessDayAt(now, tenant).start;
	const found = isLoading
		? await stored.orders.onBoard({
				after,
				loadStart,
				dayStart,
				basis: since ? basis : BEFORE_ANY_CHANGE,
			})
		: await stored.orders.changedAfter(basis);
	if (!found) {
		throw invalidField("since", "The server doesn’t know this cursor. Load the orders afresh.");
	}

	const page = found.slice(0, FEED_PAGE_SIZE);
	const orders = page.map(({ order }) => order);
	const last = page.at(-1)?.change ?? basis;
	const nextBasis = last.number > basis.number ? last : basis;
	const hasMore = found.length > page.length;
	const cursor =
		isLoading && hasMore ? `${last.number}-${loadStart}.${nextBasis.stamp}` : cursorAt(nextBasis);
	return { orders, cursor, hasMore };
}

export function latestCursor({ changeNumber, changeStamp }) {
	return cursorAt({ number: changeNumber, stamp: changeStamp });
}

function cursorAt({ number, stamp }) {
	return `${number}.${stamp}`;
}

/** `basis` is the latest change that the cursor names. */
function parseCursor(cursor) {
	const [numbers, stamp = null] = cursor.split(".");
	const [after, loadStart] = numbers.split("-").map(Number);
	return { after, loadStart, basis: { number: Math.max(after, loadStart ?? 0), stamp } };
}
