import { useStore } from "zustand";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import UnpaidStepDialog from "./UnpaidStepDialog.jsx";

/** Stands apart from the order's card, which may leave the board while staff take the money. */
export default function PaymentQuestion() {
	const { board } = useWorkspace();
	const question = useStore(board, (state) => state.paymentQuestion);
	const order = useOrders(({ byId }) => byId.get(question?.orderId));
	if (!order) return null;

	return (
		<UnpaidStepDialog
			key={order.id}
			order={order}
			status={question.status}
			onClose={board.stopAskingAboutPayment}
		/>
	);
}
