import { isCalledOff } from "@passbell/domain/orders/status.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import MethodDialog from "./MethodDialog.jsx";

export default function MarkPaidDialog({ order, ...dialogProps }) {
	const { orderActions } = useWorkspace();

	return (
		<MethodDialog
			title={`Payment for #${order.number}`}
			order={order}
			amountLabel="To collect"
			amountFor={() => Math.max(0, order.amountDue)}
			confirmLabel="Mark paid"
			problem={reasonNotToCharge(order)}
			onConfirm={(method) => orderActions.markPaid(order, method)}
			{...dialogProps}
		/>
	);
}

function reasonNotToCharge(order) {
	if (isCalledOff(order)) return `This order was ${order.status}. Don’t take money for it.`;
	if (order.paymentStatus === "paid") return "This order is already paid. Don’t charge it twice.";
	return null;
}
