import { firstName } from "@passbell/domain/orders/board.js";
import { Card, Text } from "../ui/index.js";

const CAPTIONS = { delivery: "Deliver to", pickup: "Pickup for", dinein: "Serve to" };

export default function CustomerPanel({ order }) {
	return (
		<Card raised gap="xs" caption={CAPTIONS[order.type]}>
			<Text size="md" weight="bold">
				{firstName(order)}
			</Text>
			{order.tableLabel && (
				<Text>{order.type === "dinein" ? `Table: ${order.tableLabel}` : order.tableLabel}</Text>
			)}
			{order.address && <Text selectable>{order.address}</Text>}
			{order.customerPhone && (
				<Text selectable tone="muted">
					{order.customerPhone}
				</Text>
			)}
		</Card>
	);
}
