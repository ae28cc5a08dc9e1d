import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import { useStore } from "zustand";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { PillTabs, Row } from "../ui/index.js";

const TYPES = [
	{ value: "all", label: "All" },
	...ORDER_TYPES.map((type) => ({ value: type, label: TYPE_LOOKS[type].label })),
];

const PERIODS = [
	{ value: "today", label: "Today" },
	{ value: "lastTwoHours", label: "Last 2 h" },
];

export default function BoardFilters() {
	const { board } = useWorkspace();
	const filters = useStore(board, (state) => state.filters);

	return (
		<Row wrap>
			<PillTabs
				label="Order type"
				options={TYPES}
				value={filters.type}
				onChange={(type) => board.filterBy({ type })}
			/>
			<PillTabs
				label="Time"
				options={PERIODS}
				value={filters.period}
				onChange={(period) => board.filterBy({ period })}
			/>
		</Row>
	);
}
