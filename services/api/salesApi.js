export { salesShape } from "@passbell/domain/api/shapes.js";

export function createSalesApi(request) {
	return {
		/** @param {"today" | "7d" | "30d"} range */
		fetchSummary: (range) => request("getSales", { query: { range } }),
	};
}
