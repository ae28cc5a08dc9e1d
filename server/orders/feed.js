// A tenant's change numbers are given out under its lock, so they commit in order: whoever can see
// change 7 can see every change before it. That is why a cursor never skips anything.
//
// A cursor is "AFTER", the last change that the tablet has. Between the pages of a fresh load it is
// "AFTER-START", where START is the tenant's counter when the load began.
import { todayBounds } from "@passbell/domain/time.js";
import { invalidField } from "@passbell/domain/validation.js";

export const FEED_PAGE_SIZE = 200;

/** The context's `changeNumber` was read before this call, so it is not ahead of the orders. */
export async function readFeed(since, { stored, tenant, changeNumber, now }) {
	const [after, loadStart] = since === null ? [0, changeNumber] : since.split("-").map(Number);
	const isLoading = loadStart !== undefined;
	if (Math.max(after, loadStart ?? 0) > changeNumber) {
		throw invalidField("since", "This cursor is ahead of the server's orders. Load them afresh.");
	}
	if (after === changeNumber) return { orders: [], cursor: String(after), hasMore: false };

	const found = isLoading
		? await stored.orders.onBoard({
				after,
				loadStart,
				dayStart: todayBounds(now, tenant.timezone).start,
			})
		: await stored.orders.changedAfter(after);
	const orders = found.slice(0, FEED_PAGE_SIZE);
	const lastChange = orders.at(-1)?.changeNumber ?? after;

	if (found.length > FEED_PAGE_SIZE) {
		const cursor = isLoading ? `${lastChange}-${loadStart}` : String(lastChange);
		return { orders, cursor, hasMore: true };
	}
	return { orders, cursor: String(Math.max(lastChange, changeNumber)), hasMore: false };
}
