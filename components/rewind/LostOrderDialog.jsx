import { useState } from "react";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { OrderChips, OrderContents } from "../orders/index.js";
import { ReprintButton } from "../printers/index.js";
import { Button, ConfirmDialog, Dialog } from "../ui/index.js";

/** This tablet's copy of an order that the server no longer has. */
export default function LostOrderDialog({ notice: { order }, onClose }) {
	const { rewind } = useWorkspace();
	const [isConfirming, setIsConfirming] = useState(false);

	function forget() {
		rewind.forget(order.id);
		onClose();
	}

	return (
		<>
			<Dialog
				title={`Lost order #${order.number}`}
				chips={<OrderChips order={order} />}
				tone="danger"
				width={900}
				warning="The server no longer has this order, so it is not in Sales or in search."
				actions={
					<>
						<Button label="Remove" tone="danger" onPress={() => setIsConfirming(true)} />
						<ReprintButton order={order} />
					</>
				}
				onClose={onClose}
			>
				<OrderContents order={order} />
			</Dialog>
			{isConfirming && (
				<ConfirmDialog
					title={`Remove #${order.number}?`}
					message="Do this once the customer has their food or their money back. This tablet can’t show the order again."
					confirmLabel="Remove for good"
					onConfirm={forget}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
