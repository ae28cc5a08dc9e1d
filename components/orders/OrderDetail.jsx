import { STATUS_LOOKS } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";
import { useShownOrder } from "../../hooks/useBoard.js";
import { ChangedBanner, PartReadyBanner } from "../changes/index.js";
import { TicketChip } from "../printers/index.js";
import AnswerChip from "./AnswerChip.jsx";
import { Dialog } from "../ui/index.js";
import DetailActions from "./DetailActions.jsx";
import OrderChips from "./OrderChips.jsx";
import OrderContents from "./OrderContents.jsx";
import PromisePanel from "./PromisePanel.jsx";
import RequestedTime from "./RequestedTime.jsx";
import SetbackChips from "./SetbackChips.jsx";

/** @param props.pastOrder the copy to show when the order is too old for the tablet to hold */
export default function OrderDetail({ orderId, pastOrder, onClose }) {
	const order = useShownOrder(orderId) ?? pastOrder;
	if (!order) return null;

	return (
		<Dialog
			title={`#${order.number}`}
			chips={
				<>
					{order.requestedFor && <RequestedTime order={order} />}
					<OrderChips order={order} />
					<AnswerChip order={order} />
					<SetbackChips order={order} />
					<TicketChip order={order} />
				</>
			}
			tone={STATUS_LOOKS[order.status].tone}
			width={900}
			actions={<DetailActions order={order} />}
			error={order.status === "cancelled" && dotted("This order is cancelled", order.cancelReason)}
			onClose={onClose}
		>
			<ChangedBanner order={order} />
			<PartReadyBanner order={order} />
			<OrderContents order={order}>
				<PromisePanel order={order} />
			</OrderContents>
		</Dialog>
	);
}
