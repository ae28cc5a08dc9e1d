import { movesToCatchUp } from "@passbell/domain/orders/setbacks.js";
import { useStore } from "zustand";
import { counted } from "../../constants/wording.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOffline, useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button } from "../ui/index.js";

/** Moves set-back orders on to where this tablet last saw them. */
export default function CatchUpButton({ orders }) {
	const { orderActions, rewind } = useWorkspace();
	const setBack = useStore(rewind, (state) => state.setBack);
	const workflow = useTenant((tenant) => tenant.workflow);
	const isOffline = useIsOffline();

	const movesOf = (order) => movesToCatchUp(order, setBack.get(order.id), workflow);
	const movable = orders.filter((order) => movesOf(order).length > 0);
	const [moveAll, isMoving] = useAction(async () => {
		for (const order of movable) await orderActions.moveThrough(order, movesOf(order));
	});

	if (movable.length === 0) return null;
	return (
		<Button
			label={`Move ${counted(movable.length, "order")} on`}
			busy={isMoving}
			disabled={isOffline}
			onPress={() => moveAll()}
		/>
	);
}
