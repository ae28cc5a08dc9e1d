import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, Dialog, Figure } from "../ui/index.js";
import PaymentMethodSelect from "./PaymentMethodSelect.jsx";

/**
 * Asks how money changed hands. It stays open when the order changes elsewhere, as staff may have
 * the money in their hand.
 * @param {(method: ?string) => number} props.amountFor what confirming that method would record
 * @param props.problem why no money should change hands after all
 */
export default function MethodDialog({
	order,
	amountLabel,
	amountFor,
	confirmLabel,
	actions,
	problem,
	warning,
	selectProps,
	onConfirm,
	onClose,
	children,
	...dialogProps
}) {
	const canWrite = useCanWrite(order.id);
	const money = useMoney();
	const [dueAtFirst] = useState(order.amountDue);
	const [method, setMethod] = useState(null);
	const close = useWhileMounted(onClose);
	const [confirm, isConfirming] = useAction(async () => {
		await onConfirm(method);
		close();
	});

	const [was, is] = [dueAtFirst, order.amountDue].map((due) => money(Math.abs(due)));
	const repricing = was !== is && `The amount due has changed from ${was} to ${is}.`;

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
			warning={!isConfirming && (repricing || warning)}
			locked={isConfirming}
			onClose={onClose}
			{...dialogProps}
		>
			<Figure label={amountLabel} value={money(amountFor(method))} />
			{children}
			<PaymentMethodSelect value={method} onChange={setMethod} {...selectProps} />
		</Dialog>
	);
}
