import { useLastMovedOrder } from "../../hooks/useBoard.js";
import { UndoButton } from "../orders/index.js";

/** Stands in the toolbar, as the card that a wrong tap moved may be out of sight. */
export default function UndoLastMove(buttonProps) {
	const order = useLastMovedOrder();
	return order && <UndoButton order={order} label={`Undo #${order.number}`} {...buttonProps} />;
}
