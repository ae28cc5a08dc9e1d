import { subtotalOf, sumOf } from "../money.js";

/** `sign` is how a kind counts towards the total, and `name` stands for a missing label. */
const ADJUSTMENTS = {
	discount: { sign: -1, name: "Discount" },
	fee: { sign: 1, name: "Fee" },
	tax: { sign: 1, name: "Tax" },
	tip: { sign: 1, name: "Tip" },
	included_tax: { sign: 0, name: "Tax" },
};

export const ADJUSTMENT_KINDS = Object.keys(ADJUSTMENTS);

/** What the customer asked for, with its totals: the part that a draft hands on to its order. */
export function pricedBasket(request) {
	return {
		type: request.type,
		reference: request.reference,
		customerName: request.customerName,
		customerPhone: request.customerPhone,
		address: request.address,
		tableLabel: request.tableLabel,
		note: request.note,
		allergyNote: request.allergyNote,
		items: request.items,
		subtotal: subtotalOf(request.items),
		deliveryFee: request.deliveryFee ?? 0,
		adjustments: request.adjustments,
		total: totalOf(request),
	};
}

export function totalOf({ items, deliveryFee, adjustments }) {
	return subtotalOf(items) + (deliveryFee ?? 0) + sumOf(adjustments.map(signed));
}

export function isTax({ kind }) {
	return kind === "tax" || kind === "included_tax";
}

/** The sum of a basket's adjustments of one kind, such as its tips. */
export function adjustedBy(kind, { adjustments }) {
	return sumOf(ofKind(kind, adjustments));
}

/**
 * What a screen or a receipt shows under the items, each line as `{label, amount}`.
 * The `sum` adds up to the total, and is empty when the items alone do.
 */
export function priceLines({ subtotal, deliveryFee, adjustments, quote }) {
	const labelled = adjustments.map((line) => {
		const label = labelOf(line);
		return { ...line, label: quote && isTax(line) ? `${label} (estimate)` : label };
	});
	const extras = [
		...(deliveryFee > 0 ? [{ label: "Delivery fee", amount: deliveryFee }] : []),
		...labelled.filter(({ kind }) => kind !== "included_tax").map(signed),
	];
	return {
		sum: extras.length > 0 ? [{ label: "Subtotal", amount: subtotal }, ...extras] : [],
		includedTaxes: ofKind("included_tax", labelled),
	};
}

export function labelOf({ kind, label }) {
	return label ?? ADJUSTMENTS[kind].name;
}

function signed({ kind, label, amount }) {
	// Adding 0 keeps a discount of nothing from showing as "-0.00".
	return { label, amount: ADJUSTMENTS[kind].sign * amount + 0 };
}

function ofKind(kind, adjustments) {
	return adjustments.filter((adjustment) => adjustment.kind === kind);
}
