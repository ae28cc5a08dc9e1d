import { isHeld } from "@passbell/domain/orders/status.js";
import {
	STATUS_LOOKS,
	statusLabel,
	TYPE_LOOKS,
	UNCONFIRMED_LOOK,
} from "../../constants/orderLabels.js";
import { useIsUnconfirmed, useIsWriting } from "../../hooks/useWrites.js";
import { Chip } from "../ui/index.js";
import DueChip from "./DueChip.jsx";

/** An order's status, type and payment. */
export default function OrderChips({ order }) {
	return (
		<>
			<StatusChip order={order} />
			<Chip {...TYPE_LOOKS[order.type]} />
			<PaymentChip order={order} />
		</>
	);
}

/** A move shows in `order` before the server has it, so its status is not stated until then. */
function StatusChip({ order }) {
	const isWriting = useIsWriting(order.id);
	const isUnconfirmed = useIsUnconfirmed(order.id);
	if (isUnconfirmed) return <Chip {...UNCONFIRMED_LOOK} />;
	if (isWriting) return <Chip label="Saving…" />;
	if (isHeld(order)) return <Chip label="Later" icon="time-outline" tone="info" />;
	return (
		<Chip label={statusLabel(order.type, order.status)} tone={STATUS_LOOKS[order.status].tone} />
	);
}

function PaymentChip({ order }) {
	if (order.amountDue !== 0) return <DueChip order={order} />;
	if (order.paymentStatus === "paid") return <Chip label="Paid" icon="checkmark" tone="success" />;
	return <Chip label={order.payments.length > 0 ? "Refunded" : "Unpaid"} />;
}
