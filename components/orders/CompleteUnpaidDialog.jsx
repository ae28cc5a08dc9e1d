import { nextStatus } from "@passbell/domain/orders/status.js";
import { statusLabel } from "../../constants/orderLabels.js";
import { useAction } from "../../hooks/useAction.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite, useIsWriting } from "../../hooks/useWrites.js";
import { Button } from "../ui/index.js";
import MarkPaidDialog from "./MarkPaidDialog.jsx";

/** Asks about payment before an unpaid order leaves the board. */
export default function CompleteUnpaidDialog({ order, onClose }) {
	const { orderActions } = useWorkspace();
	const canWrite = useCanWrite(order.id);
	const isWriting = useIsWriting(order.id);
	const close = useWhileMounted(onClose);
	const [complete] = useAction(() => orderActions.move(order, { status: "completed" }).then(close));
	const canComplete = useTenant(({ workflow }) => nextStatus(order, workflow) === "completed");
	const label = order.paymentStatus === "paid" ? "Complete" : "Complete unpaid";
	const pay = canComplete ? orderActions.payAndComplete : orderActions.markPaid;
	const status = statusLabel(order.type, order.status).toLowerCase();

	return (
		<MarkPaidDialog
			title={`Has #${order.number} been paid?`}
			order={order}
			confirmLabel={canComplete ? "Mark paid and complete" : "Mark paid"}
			actions={
				canComplete ? <Button label={label} disabled={!canWrite} onPress={complete} /> : undefined
			}
			warning={
				!canComplete &&
				!isWriting &&
				`Updated elsewhere: #${order.number} is now ${status}, and still unpaid.`
			}
			onConfirm={(method) => pay(order, method)}
			onClose={close}
		/>
	);
}
