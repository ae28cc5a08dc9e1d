import { STATUS_LOOKS, statusLabel, TYPE_LOOKS } from "../../constants/orderLabels.js";
import { Chip } from "../ui/index.js";

/** An order's status, type and payment. */
export default function OrderChips({ order }) {
	return (
		<>
			<Chip label={statusLabel(order.type, order.status)} tone={STATUS_LOOKS[order.status].tone} />
			<Chip {...TYPE_LOOKS[order.type]} />
			<Chip {...paymentLook(order)} />
		</>
	);
}

function paymentLook({ refundDue, paymentStatus }) {
	if (refundDue) return { label: "Refund due", icon: "return-up-back", tone: "danger" };
	if (paymentStatus === "paid") return { label: "Paid", icon: "checkmark", tone: "success" };
	return { label: "Unpaid", tone: "brand" };
}
