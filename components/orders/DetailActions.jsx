import { removalOf } from "@passbell/domain/changes/edits.js";
import { canStaffCancel, isOpen } from "@passbell/domain/orders/status.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { ChangeDialog } from "../changes/index.js";
import { ReprintButton } from "../printers/index.js";
import { Button, Row, TapGuard } from "../ui/index.js";
import MarkPaidDialog from "./MarkPaidDialog.jsx";
import MarkRefundedDialog from "./MarkRefundedDialog.jsx";
import MoreDialog from "./MoreDialog.jsx";
import NextStepButton from "./NextStepButton.jsx";
import ReasonDialog from "./ReasonDialog.jsx";
import UndoButton from "./UndoButton.jsx";

const REJECT_REASONS = ["Too busy", "Item sold out", "Closing soon", "Outside our delivery area"];
const CANCEL_REASONS = [
	"Customer asked to cancel",
	"Item sold out",
	"No driver",
	"Duplicate order",
];

export default function DetailActions({ order }) {
	const { orderActions } = useWorkspace();
	const disabled = !useCanWrite(order.id);
	const [dialog, setDialog] = useState(null);
	const [lineEdits, setLineEdits] = useState([]);
	const canReject = order.status === "new";
	const stopProps = { icon: "close-circle-outline", tone: "danger", disabled };
	const settleProps = { order, disabled, onOpen: setDialog };

	function close() {
		setDialog(null);
		setLineEdits([]);
	}

	function removeInstead(position) {
		setLineEdits(removalOf(order, position));
		setDialog("change");
	}

	return (
		<>
			<Row wrap style={styles.lesser}>
				{canReject && <Button label="Reject" onPress={() => setDialog("reject")} {...stopProps} />}
				<ReprintButton order={order} />
				{isOpen(order) && <SettleButton {...settleProps} />}
				{isOpen(order) && (
					<Button label="More" icon="ellipsis-horizontal" onPress={() => setDialog("more")} />
				)}
				<TapGuard showing={order.status}>
					<UndoButton order={order} />
				</TapGuard>
			</Row>
			<TapGuard showing={order.heldUntil ?? order.status}>
				<NextStepButton primary order={order} style={styles.main} />
				{!isOpen(order) && <SettleButton primary {...settleProps} style={styles.main} />}
			</TapGuard>

			{dialog === "more" && <MoreDialog order={order} onChoose={setDialog} onClose={close} />}
			{dialog === "change" && <ChangeDialog order={order} lineEdits={lineEdits} onClose={close} />}
			{dialog === "reject" && (
				<ReasonDialog
					title={`Reject #${order.number}`}
					order={order}
					isAllowed={canReject}
					quickReasons={REJECT_REASONS}
					onConfirm={(reason) => orderActions.reject(order, reason)}
					onRemove={removeInstead}
					onClose={close}
				/>
			)}
			{dialog === "cancel" && (
				<ReasonDialog
					title={`Cancel #${order.number}`}
					order={order}
					isAllowed={canStaffCancel(order)}
					quickReasons={CANCEL_REASONS}
					onConfirm={(reason) => orderActions.cancel(order, reason)}
					onRemove={removeInstead}
					onClose={close}
				/>
			)}
			{dialog === "pay" && <MarkPaidDialog order={order} onClose={close} />}
			{dialog === "refund" && <MarkRefundedDialog order={order} onClose={close} />}
		</>
	);
}

function SettleButton({ order, onOpen, ...props }) {
	if (order.amountDue === 0) return null;
	return order.refundDue ? (
		<Button
			label="Mark refunded"
			icon="return-up-back"
			onPress={() => onOpen("refund")}
			{...props}
		/>
	) : (
		<Button label="Mark paid" icon="wallet-outline" onPress={() => onOpen("pay")} {...props} />
	);
}

const styles = StyleSheet.create({
	lesser: { flexGrow: 1, maxWidth: "100%" },
	main: { minWidth: "30%" },
});
