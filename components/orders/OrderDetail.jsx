import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { STATUS_LOOKS } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";
import { useShownOrder } from "../../hooks/useBoard.js";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { TicketChip } from "../printers/index.js";
import { Column, Dialog } from "../ui/index.js";
import AnswerChip from "./AnswerChip.jsx";
import Basket from "./Basket.jsx";
import CustomerPanel from "./CustomerPanel.jsx";
import DetailActions from "./DetailActions.jsx";
import OrderChips from "./OrderChips.jsx";
import PromisePanel from "./PromisePanel.jsx";
import Timeline from "./Timeline.jsx";

/** @param props.pastOrder the copy to show when the order is too old for the tablet to hold */
export default function OrderDetail({ orderId, pastOrder, onClose }) {
	const styles = useStyles(createStyles);
	const isSideBySide = useHasRoom(680);
	const order = useShownOrder(orderId) ?? pastOrder;
	const [prepMinutes, setPrepMinutes] = useState(undefined);
	if (!order) return null;

	return (
		<Dialog
			title={`#${order.number}`}
			chips={
				<>
					<OrderChips order={order} />
					<AnswerChip order={order} />
					<TicketChip order={order} />
				</>
			}
			tone={STATUS_LOOKS[order.status].tone}
			width={900}
			actions={<DetailActions order={order} prepMinutes={prepMinutes} />}
			error={order.status === "cancelled" && dotted("This order is cancelled", order.cancelReason)}
			onClose={onClose}
		>
			<View style={[styles.parts, isSideBySide && styles.sideBySide]}>
				<Column grow={isSideBySide}>
					<Basket basket={order} />
				</Column>
				<Column gap="md" style={isSideBySide && styles.aside}>
					<CustomerPanel order={order} />
					<PromisePanel order={order} prepMinutes={prepMinutes} onChange={setPrepMinutes} />
					<Timeline order={order} />
				</Column>
			</View>
		</Dialog>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		parts: { gap: space.xxl },
		sideBySide: { flexDirection: "row" },
		aside: { width: "36%" },
	});
