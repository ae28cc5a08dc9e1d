import { useHasOrdersToday } from "../../hooks/useBoard.js";
import { useIsOffline, useOrders } from "../../hooks/useWorkspace.js";
import { EmptyState, Loading } from "../ui/index.js";

export default function EmptyBoard() {
	const isLoaded = useOrders(({ source }) => source === "server");
	const isOffline = useIsOffline();
	const hasOrdersToday = useHasOrdersToday();

	if (isOffline) {
		return (
			<EmptyState
				icon="cloud-offline-outline"
				title="Waiting for a connection"
				message="Check this tablet’s Wi-Fi. Orders placed meanwhile will ring as soon as it is back."
			/>
		);
	}
	if (!isLoaded) return <Loading what="orders" />;
	return (
		<EmptyState
			icon={hasOrdersToday ? "checkmark-done" : "notifications-outline"}
			title={hasOrdersToday ? "All caught up" : "No orders yet today"}
			message="The next order rings here as soon as it is placed."
		/>
	);
}
