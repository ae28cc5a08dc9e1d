import { needsCard } from "@passbell/domain/orders/unreadable.js";
import { useStore } from "zustand";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import { ordersInLanes } from "../../stores/orders/ordersStore.js";
import { AlertsOffBanner, SoundOffBanner } from "../alerts/index.js";
import {
	BoardToolbar,
	EmptyBoard,
	HiddenOrdersChip,
	Lanes,
	StorefrontBanner,
} from "../board/index.js";
import { LeftOverBanner } from "../leftOver/index.js";
import { OrderDetail } from "../orders/index.js";
import { StatusLine, SteadyArea } from "../ui/index.js";

export default function OrdersScreen() {
	const hasCards = useOrders(
		(state) => ordersInLanes(state).length > 0 || state.unreadable.some(needsCard),
	);
	const { board } = useWorkspace();
	const openedIds = useStore(board, (state) => state.openedIds);

	return (
		<>
			<StatusLine>
				<StorefrontBanner />
				<AlertsOffBanner />
				<SoundOffBanner />
				<LeftOverBanner />
			</StatusLine>
			<SteadyArea>
				<BoardToolbar />
				{hasCards ? <Lanes /> : <EmptyBoard />}
				<HiddenOrdersChip />
			</SteadyArea>
			{openedIds.map((id) => (
				<OrderDetail key={id} orderId={id} onClose={() => board.closeOrder(id)} />
			))}
		</>
	);
}
