import { dayRuleOf } from "@passbell/domain/businessDay.js";

/**
 * Another time zone or end of day changes which orders are today's, without changing any of them,
 * so the board is reloaded. Call this after the orders store has begun to follow the watch.
 */
export function reloadWhenDayMoves(watch) {
	let lastDayRule;

	watch.on("update", ({ tenant, isWholeList }) => {
		const dayRule = dayRuleOf(tenant);
		const hasMoved = !isWholeList && dayRule !== lastDayRule;
		lastDayRule = dayRule;
		if (hasMoved) watch.reload();
	});
}
