import { nextStatus } from "@passbell/domain/orders/status.js";
import { moveLabel, statusLabel } from "../../constants/orderLabels.js";
import { useAction } from "../../hooks/useAction.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite, useIsWriting } from "../../hooks/useWrites.js";
import { Button } from "../ui/index.js";
import MarkPaidDialog from "./MarkPaidDialog.jsx";

/** Asks about payment before an unpaid order moves to `status`. */
export default function UnpaidStepDialog({ order, status, onClose }) {
	const { orderActions } = useWorkspace();
	const canWrite = useCanWrite(order.id);
	const isWriting = useIsWriting(order.id);
	const close = useWhileMounted(onClose);
	const [move] = useAction(() => orderActions.move(order, { status }).then(close));
	const canMove = useTenant(({ workflow }) => nextStatus(order, workflow) === status);
	const step = moveLabel(order.type, status);
	const label = order.paymentStatus === "paid" ? step : `${step} unpaid`;
	const pay = canMove ? orderActions.payAndMove : orderActions.markPaid;
	const statusNow = statusLabel(order.type, order.status).toLowerCase();

	return (
		<MarkPaidDialog
			title={`Has #${order.number} been paid?`}
			order={order}
			confirmLabel={canMove ? `Mark paid and ${step.toLowerCase()}` : "Mark paid"}
			actions={canMove ? <Button label={label} disabled={!canWrite} onPress={move} /> : undefined}
			warning={
				!canMove &&
				!isWriting &&
				`Updated elsewhere: #${order.number} is now ${statusNow}, and still unpaid.`
			}
			onConfirm={(method) => pay(order, method, status)}
			onClose={onClose}
		/>
	);
}
