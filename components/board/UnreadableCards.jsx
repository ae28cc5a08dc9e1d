import { isRinging, needsCard } from "@passbell/domain/orders/unreadable.js";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Card, Column, Text } from "../ui/index.js";

/** A card for each order that this release can't read. */
export default function UnreadableCards() {
	const { orders } = useWorkspace();
	const unreadable = useOrders((state) => state.unreadable).filter(needsCard);

	return (
		<Column>
			{unreadable.map((order) => (
				<Card key={order.id} gap="xs">
					<Text size="xl" weight="bold">
						#{order.number}
					</Text>
					<Text weight="semibold" tone="danger">
						Update Passbell to see this order
					</Text>
					{isRinging(order) && (
						<Button
							label="Silence"
							icon="notifications-off-outline"
							aria-label={`Silence order ${order.number}`}
							onPress={() => orders.markSeen(order.id)}
						/>
					)}
				</Card>
			))}
		</Column>
	);
}
