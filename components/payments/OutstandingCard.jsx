import { nameToCall } from "@passbell/domain/orders/customer.js";
import { updateAdvice } from "@passbell/domain/orders/unreadable.js";
import { statusLabel, UNCONFIRMED_LOOK } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";
import { useIsUnconfirmed } from "../../hooks/useWrites.js";
import { DueChip, SetbackChips } from "../orders/index.js";
import { Chip, ListRow } from "../ui/index.js";
import PaymentCard from "./PaymentCard.jsx";

/** An order that was handed over unpaid, or that has a refund due. */
export default function OutstandingCard({ order, onPress }) {
	if (order.isUnreadable)
		return <ListRow icon="warning" tone="danger" title={updateAdvice(order)} />;

	return (
		<PaymentCard
			basket={order}
			title={`#${order.number}`}
			customer={dotted(order.tableLabel, nameToCall(order))}
			amount={Math.abs(order.amountDue)}
			tone={order.refundDue ? "danger" : "brand"}
			accessibilityHint="Opens the order"
			onPress={onPress}
		>
			<StateChip order={order} />
			<SetbackChips order={order} />
		</PaymentCard>
	);
}

function StateChip({ order }) {
	if (useIsUnconfirmed(order.id)) return <Chip {...UNCONFIRMED_LOOK} />;
	if (order.refundDue) return <DueChip order={order} />;
	return <Chip label={statusLabel(order.type, order.status)} />;
}
