import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useCanChangeOrder } from "../../hooks/useBoard.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Button, Dialog, Figure } from "../ui/index.js";
import PaymentMethodSelect from "./PaymentMethodSelect.jsx";

export default function MarkPaidDialog({
	title,
	order,
	confirmLabel,
	actions,
	onConfirm,
	onClose,
}) {
	const money = useMoney();
	const canChange = useCanChangeOrder(order.id);
	const [method, setMethod] = useState(null);
	const [confirm, isConfirming] = useAction(async () => {
		await onConfirm(method);
		onClose();
	});

	const allActions = (
		<>
			{actions}
			<Button
				primary
				label={confirmLabel}
				busy={isConfirming}
				disabled={!method || !canChange}
				onPress={confirm}
			/>
		</>
	);

	return (
		<Dialog title={title} width={460} actions={allActions} onClose={onClose}>
			<Figure label="To pay" value={money(order.total)} />
			<PaymentMethodSelect value={method} onChange={setMethod} />
		</Dialog>
	);
}
