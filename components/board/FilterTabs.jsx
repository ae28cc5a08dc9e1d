import { NO_FILTERS } from "@passbell/domain/orders/board.js";
import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { PillTabs } from "../ui/index.js";
import { FILTERS } from "./filters.js";

/** A filter turns amber only when it may be hiding orders. */
export default function FilterTabs() {
	const { board } = useWorkspace();
	const chosen = useStore(board, (state) => state.filters);

	return FILTERS.map(({ name, label, options }) => (
		<PillTabs
			key={name}
			label={label}
			options={options}
			value={chosen[name]}
			quiet={chosen[name] === NO_FILTERS[name]}
			onChange={(value) => board.filterBy({ [name]: value })}
		/>
	));
}
