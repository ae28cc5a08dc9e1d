import { isOpen } from "@passbell/domain/orders/status.js";
import { useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { counted, dotted } from "../../constants/wording.js";
import { useAction } from "../../hooks/useAction.js";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite, useIsWriting, useOnWriteDone } from "../../hooks/useWrites.js";
import { LEFT_OVER } from "../../stores/orders/orderActions.js";
import { MarkPaidDialog } from "../orders/index.js";
import { Button, Column, Dialog } from "../ui/index.js";
import LeftOverRow from "./LeftOverRow.jsx";

export default function FinishDialog({ orderIds, onClose }) {
	const { orderActions, rewind } = useWorkspace();
	const held = useOrders(useShallow(({ byId }) => orderIds.flatMap((id) => byId.get(id) ?? [])));
	// Finishing would reject and refund an order that was cooked before the server lost that.
	const [keptIds, setKeptIds] = useState(() => held.filter(rewind.wasAnswered).map(({ id }) => id));
	const [payingId, setPayingId] = useState(null);
	const canWrite = useCanWrite(LEFT_OVER);
	const isWriting = useIsWriting(LEFT_OVER);
	useOnWriteDone(LEFT_OVER, onClose);

	const orders = held.filter(isOpen);
	const chosen = orders.filter(({ id }) => !keptIds.includes(id));
	const paying = held.find(({ id }) => id === payingId);
	const [finish] = useAction(() => orderActions.finishTogether(chosen));

	function toggle({ id }) {
		setKeptIds(keptIds.includes(id) ? keptIds.filter((kept) => kept !== id) : [...keptIds, id]);
	}

	const actions = (
		<>
			<Button label="Go back" onPress={onClose} />
			<Button
				primary
				label={`Finish ${counted(chosen.length, "order")}`}
				busy={isWriting}
				disabled={!canWrite || chosen.length === 0}
				onPress={() => finish()}
			/>
		</>
	);

	return (
		<>
			<Dialog
				title="Open from an earlier day"
				width={720}
				actions={actions}
				warning={consequencesFor(chosen)}
				locked={isWriting}
				onClose={onClose}
			>
				<Column gap="lg">
					{orders.map((order) => (
						<LeftOverRow
							key={order.id}
							order={order}
							isChosen={chosen.includes(order)}
							onToggle={() => toggle(order)}
							onPay={() => setPayingId(order.id)}
						/>
					))}
				</Column>
			</Dialog>
			{paying && <MarkPaidDialog order={paying} onClose={() => setPayingId(null)} />}
		</>
	);
}

function consequencesFor(orders) {
	const unanswered = orders.filter(({ status }) => status === "new").length;
	const unpaid = orders.filter(({ status, amountDue }) => status !== "new" && amountDue > 0).length;
	return dotted(
		unpaid > 0 && `${unpaid} unpaid will stay in Awaiting Payment`,
		unanswered > 0 && `${unanswered} never accepted will be rejected as missed`,
	);
}
