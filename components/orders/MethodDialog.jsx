import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, Dialog } from "../ui/index.js";
import PaymentMethodSelect from "./PaymentMethodSelect.jsx";

/**
 * Asks how money changed hands. It stays open when the order changes elsewhere, as staff may have
 * the money in their hand.
 * @param props.problem why no money should change hands after all
 */
export default function MethodDialog({
	order,
	confirmLabel,
	actions,
	problem,
	selectProps,
	onConfirm,
	onClose,
	children,
	...dialogProps
}) {
	const canWrite = useCanWrite(order.id);
	const [method, setMethod] = useState(null);
	const close = useWhileMounted(onClose);
	const [confirm, isConfirming] = useAction(async () => {
		await onConfirm(method);
		close();
	});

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
			actions={allActions}
			error={!isConfirming && problem}
			locked={isConfirming}
			onClose={onClose}
			{...dialogProps}
		>
			{children}
			<PaymentMethodSelect value={method} onChange={setMethod} {...selectProps} />
		</Dialog>
	);
}
