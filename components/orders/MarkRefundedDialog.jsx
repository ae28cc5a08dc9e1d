import { ONLINE, PAYMENT_METHODS, REFUND_METHODS } from "@passbell/domain/money.js";
import { refundBy } from "@passbell/domain/orders/balance.js";
import { PAYMENT_METHOD_LABELS } from "../../constants/orderLabels.js";
import { useMoney, useWorkspace } from "../../hooks/useWorkspace.js";
import { Text } from "../ui/index.js";
import MethodDialog from "./MethodDialog.jsx";

export default function MarkRefundedDialog({ order, onClose }) {
	const { orderActions } = useWorkspace();
	const money = useMoney();
	const paid = order.payments.filter(({ amount }) => amount > 0);
	const methods = paid.some(({ method }) => method === ONLINE) ? REFUND_METHODS : PAYMENT_METHODS;
	const inWords = ({ amount, method }) => `${money(amount)} (${PAYMENT_METHOD_LABELS[method]})`;

	return (
		<MethodDialog
			title={`Refund for #${order.number}`}
			order={order}
			amountLabel="To refund"
			amountFor={(method) => refundBy(method, order)}
			confirmLabel="Mark refunded"
			problem={!order.refundDue && "No refund is due any more. Don’t give the money back twice."}
			selectProps={{ label: "Refund method", methods }}
			onConfirm={(method) => orderActions.markRefunded(order, method)}
			onClose={onClose}
		>
			<Text tone="muted">
				Paid: {paid.map(inWords).join(", ")}. Passbell moves no money, so make the refund first.
			</Text>
		</MethodDialog>
	);
}
