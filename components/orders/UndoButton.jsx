import { canUndo } from "@passbell/domain/orders/status.js";
import { useAction } from "../../hooks/useAction.js";
import { useServerTime, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button } from "../ui/index.js";

/** Shows for as long as the order's last move can be taken back. */
export default function UndoButton({ order, ...buttonProps }) {
	const { orderActions } = useWorkspace();
	const isOffered = useServerTime((now) => canUndo(order, now));
	const canWrite = useCanWrite(order.id);
	const [undo] = useAction(() => orderActions.undo(order));
	if (!isOffered) return null;

	return (
		<Button
			label="Undo"
			aria-label={`Undo the last move of order ${order.number}`}
			icon="arrow-undo"
			disabled={!canWrite}
			onPress={() => undo()}
			{...buttonProps}
		/>
	);
}
