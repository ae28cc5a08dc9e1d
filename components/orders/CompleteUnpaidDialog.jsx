import { useAction } from "../../hooks/useAction.js";
import { useCanChangeOrder } from "../../hooks/useBoard.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Button } from "../ui/index.js";
import MarkPaidDialog from "./MarkPaidDialog.jsx";

/** Asks about payment before an unpaid order leaves the board. */
export default function CompleteUnpaidDialog({ order, onClose }) {
	const { orderActions } = useWorkspace();
	const canChange = useCanChangeOrder(order.id);
	const [complete] = useAction(() => orderActions.move(order, { status: "completed" }));
	const label = order.paymentStatus === "paid" ? "Complete" : "Complete unpaid";

	return (
		<MarkPaidDialog
			title={`Has #${order.number} been paid?`}
			order={order}
			confirmLabel="Mark paid and complete"
			actions={<Button label={label} disabled={!canChange} onPress={complete} />}
			onConfirm={(method) => orderActions.payAndComplete(order, method)}
			onClose={onClose}
		/>
	);
}
