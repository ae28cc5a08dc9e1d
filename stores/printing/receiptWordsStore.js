import { receiptShape } from "@passbell/domain/api/shapes.js";

/** The header and footer of this restaurant's receipts. Every role keeps them, to print offline. */
export function createReceiptWordsStore({ request, lists, write }) {
	const list = lists.keep({
		key: ["receipt"],
		follows: ["settings"],
		fetch: () => request("getReceipt"),
		shape: receiptShape,
	});

	return {
		...list,

		/** Waits for the first copy. If none can be had, a receipt is still better than no receipt. */
		async load() {
			if (!list.read()) await lists.prefetch(list);
		},

		/** @param {{header?: string, footer?: string}} body */
		async save(body) {
			const saved = await write({
				name: "Save the receipt",
				call: "saveReceipt",
				subjectId: "receipt",
				body,
			});
			list.show(() => saved);
		},
	};
}
