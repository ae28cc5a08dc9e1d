import { NO_FILTERS } from "@passbell/domain/orders/board.js";
import { useState } from "react";
import { useStore } from "zustand";
import { dotted } from "../../constants/wording.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Choices, Dialog, Field } from "../ui/index.js";
import { FILTERS } from "./filters.js";

/** The filters where there is no room to lay them out. It names those that are on. */
export default function FilterButton(buttonProps) {
	const { board } = useWorkspace();
	const chosen = useStore(board, (state) => state.filters);
	const [isAsking, setIsAsking] = useState(false);
	const close = () => setIsAsking(false);
	const inUse = FILTERS.filter(({ name }) => chosen[name] !== NO_FILTERS[name]).map(
		({ name, options }) => options.find(({ value }) => value === chosen[name]).label,
	);

	function choose(name, value) {
		board.filterBy({ [name]: value });
		close();
	}

	return (
		<>
			<Button
				label={dotted(...inUse) || "Filter"}
				aria-label={dotted("Filter", ...inUse)}
				icon="filter"
				tone={inUse.length > 0 ? "brand" : "text"}
				onPress={() => setIsAsking(true)}
				{...buttonProps}
			/>
			{isAsking && (
				<Dialog title="Filter" width={440} onClose={close}>
					{FILTERS.map(({ name, label, options }) => (
						<Field key={name} label={label}>
							<Choices
								label={label}
								options={options}
								value={chosen[name]}
								onChange={(value) => choose(name, value)}
							/>
						</Field>
					))}
				</Dialog>
			)}
		</>
	);
}
