import { ONLINE, PAYMENT_METHODS, REFUND_METHODS } from "@passbell/domain/money.js";
import { PAYMENT_METHOD_LABELS } from "../../constants/orderLabels.js";
import { useMoney, useWorkspace } from "../../hooks/useWorkspace.js";
import { Figure, Text } from "../ui/index.js";
import MethodDialog from "./MethodDialog.jsx";

export default function MarkRefundedDialog({ order, onClose }) {
	const { orderActions } = useWorkspace();
	const money = useMoney();
	const paidBy = new Set(
		order.payments.filter(({ amount }) => amount > 0).map(({ method }) => method),
	);
	const methods = paidBy.has(ONLINE) ? REFUND_METHODS : PAYMENT_METHODS;

	return (
		<MethodDialog
			title={`Refund for #${order.number}`}
			order={order}
			confirmLabel="Mark refunded"
			problem={!order.refundDue && "No refund is due any more. Don’t give the money back twice."}
			selectProps={{ label: "Refund method", methods }}
			onConfirm={(method) => orderActions.markRefunded(order, method)}
			onClose={onClose}
		>
			<Figure label="To refund" value={money(Math.max(0, -order.amountDue))} />
			<Text tone="muted">
				Paid: {[...paidBy].map((method) => PAYMENT_METHOD_LABELS[method]).join(", ")}. Passbell
				moves no money, so make the refund first.
			</Text>
		</MethodDialog>
	);
}
