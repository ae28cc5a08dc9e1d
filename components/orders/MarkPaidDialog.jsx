import { isCalledOff } from "@passbell/domain/orders/status.js";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, Dialog, Figure } from "../ui/index.js";
import PaymentMethodSelect from "./PaymentMethodSelect.jsx";

/** Stays open when the order is paid or called off elsewhere, as staff may be taking the money. */
export default function MarkPaidDialog({
	title,
	order,
	confirmLabel,
	actions,
	warning,
	onConfirm,
	onClose,
}) {
	const money = useMoney();
	const canWrite = useCanWrite(order.id);
	const [method, setMethod] = useState(null);
	const [confirm, isConfirming] = useAction(async () => {
		await onConfirm(method);
		onClose();
	});

	const problem = !isConfirming && reasonNotToCharge(order);

	const allActions = (
		<>
			{actions ?? <Button label="Go back" onPress={onClose} />}
			<Button
				primary
				label={confirmLabel}
				busy={isConfirming}
				disabled={!method || !canWrite || Boolean(problem)}
				onPress={confirm}
			/>
		</>
	);

	return (
		<Dialog
			title={title}
			actions={allActions}
			error={problem}
			warning={warning}
			locked={isConfirming}
			onClose={onClose}
		>
			<Figure label="To pay" value={money(order.total)} />
			<PaymentMethodSelect value={method} onChange={setMethod} />
		</Dialog>
	);
}

function reasonNotToCharge(order) {
	if (isCalledOff(order)) return `This order was ${order.status}. Don’t take money for it.`;
	if (order.paymentStatus === "paid") return "This order is already paid. Don’t charge it twice.";
	return null;
}
