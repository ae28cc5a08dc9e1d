import { useState } from "react";
import { useOrders } from "../../hooks/useWorkspace.js";
import { AlertsOffBanner, SoundOffBanner } from "../alerts/index.js";
import { BoardToolbar, EmptyBoard, HiddenOrdersChip, Lanes } from "../board/index.js";
import { OrderDetail } from "../orders/index.js";
import { PrintTroubleBanner } from "../printers/index.js";
import { SteadyArea } from "../ui/index.js";

export default function OrdersScreen() {
	const hasOpenOrders = useOrders(({ open }) => open.length > 0);
	const [openedId, setOpenedId] = useState(null);

	return (
		<>
			<AlertsOffBanner />
			<SoundOffBanner />
			<PrintTroubleBanner />
			<SteadyArea>
				<BoardToolbar />
				{hasOpenOrders ? <Lanes onOpenOrder={setOpenedId} /> : <EmptyBoard />}
				<HiddenOrdersChip />
			</SteadyArea>
			{openedId && <OrderDetail orderId={openedId} onClose={() => setOpenedId(null)} />}
		</>
	);
}
