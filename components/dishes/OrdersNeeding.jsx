import { ordersNeeding } from "@passbell/domain/dishes/soldOut.js";
import { counted } from "../../constants/wording.js";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Row, Text } from "../ui/index.js";

/** The open orders that have a sold-out dish. A tap opens one. */
export default function OrdersNeeding({ entry, onOpen }) {
	const { board, serverClock } = useWorkspace();
	const open = useOrders((state) => state.open);
	const orders = ordersNeeding(entry, open, serverClock.now());
	if (orders.length === 0) return null;

	function openOrder(id) {
		onOpen?.();
		board.openOrder(id);
	}

	return (
		<Row wrap>
			<Text tone="muted">In {counted(orders.length, "open order")}:</Text>
			{orders.map(({ id, number }) => (
				<Button
					key={id}
					label={`#${number}`}
					aria-label={`Open order ${number}`}
					onPress={() => openOrder(id)}
				/>
			))}
		</Row>
	);
}
