import { HISTORY_PAGE_SIZE, searchTerms } from "@passbell/domain/orders/history.js";
import { documentsOf } from "../database/documents.js";

// The inner query reads the history index alone; only the page that it picks is fetched whole.
const pageWhere = (condition) => `
	SELECT (SELECT document FROM orders WHERE tenant_id = $1 AND number = page.number) FROM (
		SELECT number FROM orders
		WHERE tenant_id = $1 AND NOT is_open AND number < $2 AND (${condition})
		ORDER BY number DESC LIMIT ${HISTORY_PAGE_SIZE + 1}
	) AS page ORDER BY number DESC`;

const EVERYTHING = pageWhere("true");
const MATCHES = pageWhere(
	"number::text = $3 OR strpos(search_phone, $4) > 0 OR search_name LIKE ALL ($5)",
);

/** Finished orders, highest number first. `next` is the `before` of the following page. */
export async function readHistory(db, tenantId, { q, before }) {
	const page = [tenantId, before ?? Number.MAX_SAFE_INTEGER];
	const rows =
		q === null
			? await db.query(EVERYTHING, page)
			: await db.query(MATCHES, [...page, ...searchValues(q)]);
	const orders = documentsOf(rows.slice(0, HISTORY_PAGE_SIZE));
	return { orders, next: rows.length > HISTORY_PAGE_SIZE ? orders.at(-1).number : null };
}

function searchValues(query) {
	const { number, phone, words } = searchTerms(query);
	// Search words are letters and digits, so none holds a wildcard.
	return [number, phone, words && words.map((word) => `%${word}%`)];
}
