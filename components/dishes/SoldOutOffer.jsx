import { namesOn } from "@passbell/domain/dishes/soldOut.js";
import { canChange } from "@passbell/domain/orders/status.js";
import { useState } from "react";
import { Button, Card, Row, Text } from "../ui/index.js";
import SoldOutChip from "./SoldOutChip.jsx";
import SoldOutDialog from "./SoldOutDialog.jsx";

/** For an order about to be turned down as sold out: stop selling the dish, or keep the rest. */
export default function SoldOutOffer({ order, onRemove }) {
	const [chosen, setChosen] = useState(null);
	const canRemove = canChange(order) && order.items.length > 1;

	return (
		<Card raised caption="Which dish?">
			{order.items.map((item, position) => (
				<Row key={position}>
					<Row grow wrap>
						<Text weight="bold">{item.name}</Text>
						<SoldOutChip item={item} requestedFor={order.requestedFor} />
					</Row>
					<Button
						label="Mark sold out"
						aria-label={`Mark ${item.name} sold out`}
						onPress={() => setChosen(item)}
					/>
					{canRemove && (
						<Button
							label="Remove just this"
							aria-label={`Remove just ${item.name}`}
							onPress={() => onRemove(position)}
						/>
					)}
				</Row>
			))}
			{chosen && <SoldOutDialog names={namesOn(chosen)} onClose={() => setChosen(null)} />}
		</Card>
	);
}
