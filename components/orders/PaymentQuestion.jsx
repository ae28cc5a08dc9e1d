import { useStore } from "zustand";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import CompleteUnpaidDialog from "./CompleteUnpaidDialog.jsx";

/** Stands apart from the order's card, which may leave the board while staff take the money. */
export default function PaymentQuestion() {
	const { board } = useWorkspace();
	const unpaidId = useStore(board, (state) => state.unpaidId);
	const order = useOrders(({ byId }) => byId.get(unpaidId));
	if (!order) return null;

	return (
		<CompleteUnpaidDialog key={order.id} order={order} onClose={board.stopAskingAboutPayment} />
	);
}
