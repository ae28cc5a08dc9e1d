import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";

export const FILTERS = [
	{
		name: "type",
		label: "Order type",
		options: [
			{ value: "all", label: "All" },
			...ORDER_TYPES.map((type) => ({ value: type, label: TYPE_LOOKS[type].label })),
		],
	},
	{
		name: "period",
		label: "Time",
		options: [
			{ value: "today", label: "Today" },
			{ value: "lastTwoHours", label: "Last 2 h" },
		],
	},
];
