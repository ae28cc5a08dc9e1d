import { FlatList } from "react-native";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { Dialog, EmptyState, TapGuard } from "../ui/index.js";
import LaterRow from "./LaterRow.jsx";

export default function LaterDialog({ orders, onClose }) {
	const guard = useSlideGuard(orders.map(({ id }) => id));

	return (
		<Dialog title="Later" tone="info" width={820} holdsList onClose={onClose}>
			{orders.length === 0 ? (
				<EmptyState
					icon="time-outline"
					title="Nothing is waiting"
					message="An accepted order for later waits here until it is time to cook it."
				/>
			) : (
				<FlatList
					aria-label="Orders for later"
					data={orders}
					renderItem={({ item }) => (
						<TapGuard among={guard} showing={item.id}>
							<LaterRow order={item} />
						</TapGuard>
					)}
					windowSize={5}
				/>
			)}
		</Dialog>
	);
}
