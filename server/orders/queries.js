import { searchKeys } from "@passbell/domain/orders/history.js";
import { isOpen } from "@passbell/domain/orders/status.js";
import { documentFinder } from "../database/documents.js";

export const findOrder = documentFinder("orders", "order");

// Both writes stamp the order with its tenant's next change number, so a transaction makes one.

export async function insertOrder({ tx, changeNumber }, placed) {
	const order = { ...placed, changeNumber: changeNumber + 1 };
	const { name, phone } = searchKeys(order);
	await tx.query(
		`WITH counters AS (UPDATE tenants SET change_number = $3, last_order_number = $7 WHERE id = $2)
		INSERT INTO orders (id, tenant_id, change_number, status, is_open, document,
			number, created_at, total, type, search_name, search_phone)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
		[...commonValues(order), order.number, order.createdAt, order.total, order.type, name, phone],
	);
	return order;
}

/** The rules return the same object when nothing changed. Then no tablet needs to hear of it. */
export async function updateOrder({ tx, changeNumber }, before, after) {
	if (after === before) return before;
	const order = { ...after, changeNumber: changeNumber + 1 };
	await tx.query(
		`WITH counter AS (UPDATE tenants SET change_number = $3 WHERE id = $2)
		UPDATE orders SET change_number = $3, status = $4, is_open = $5, document = $6 WHERE id = $1`,
		commonValues(order),
	);
	return order;
}

function commonValues(order) {
	return [order.id, order.tenantId, order.changeNumber, order.status, isOpen(order), order];
}
