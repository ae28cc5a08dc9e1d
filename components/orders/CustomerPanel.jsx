import { nameToCall } from "@passbell/domain/orders/customer.js";
import { Card, Text } from "../ui/index.js";

const CAPTIONS = { delivery: "Deliver to", pickup: "Pickup for", dinein: "Serve to" };

/** Whom an order or a draft is for. A draft may not say. */
export default function CustomerPanel({ basket }) {
	const { type, customerName, tableLabel, address, customerPhone, reference } = basket;
	if (!(customerName || tableLabel || address || customerPhone || reference)) return null;

	return (
		<Card raised gap="xs" caption={CAPTIONS[type]}>
			{customerName && (
				<Text size="md" weight="bold">
					{nameToCall(basket)}
				</Text>
			)}
			{tableLabel && <Text>{type === "dinein" ? `Table: ${tableLabel}` : tableLabel}</Text>}
			{address && <Text selectable>{address}</Text>}
			{customerPhone && (
				<Text selectable tone="muted">
					{customerPhone}
				</Text>
			)}
			{reference && (
				<Text selectable tone="muted">
					Ref: {reference}
				</Text>
			)}
		</Card>
	);
}
