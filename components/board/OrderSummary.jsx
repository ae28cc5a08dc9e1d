import { destinationOf } from "@passbell/domain/orders/customer.js";
import { agesFrom, isWaitingForItsTime } from "@passbell/domain/orders/later.js";
import { formatElapsed, formatStopwatch, HOUR } from "@passbell/domain/time.js";
import { View } from "react-native";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { useAnswerCountdown } from "../../hooks/useBoard.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { RequestedTime } from "../orders/index.js";
import { Icon, Row, Text } from "../ui/index.js";
import DueTime from "./DueTime.jsx";

/** The head of a card: which order it is, where it goes and when. */
export default function OrderSummary({ order, density }) {
	const type = TYPE_LOOKS[order.type];

	return (
		<View style={{ gap: density.lineGap }}>
			<Row spread wrap gap="xs">
				<Text tight size={density.number} weight="bold">
					#{order.number}
				</Text>
				<Age order={order} size={density.fact} />
			</Row>
			{isWaitingForItsTime(order) && <RequestedTime order={order} size={density.requested} />}
			{/* A table's number comes last, so its name is never cut short. */}
			<Text size={density.name} numberOfLines={order.tableLabel ? 0 : 1}>
				{destinationOf(order)}
			</Text>
			<Row spread wrap gap="xs">
				<Row gap="xs">
					<Icon name={type.icon} size={density.fact} tone="muted" />
					<Text tight size={density.fact} tone="muted">
						{type.label}
					</Text>
				</Row>
				<DueTime tight order={order} size={density.fact} />
			</Row>
		</View>
	);
}

/** Seconds matter only while an order waits to be accepted. At the end they count down instead. */
function Age({ order, size }) {
	const isNew = order.status === "new";
	const timeLeft = useAnswerCountdown(order);
	const age = useServerTime((now) => {
		const elapsed = now - Date.parse(agesFrom(order));
		return isNew && elapsed < HOUR ? formatStopwatch(elapsed) : formatElapsed(elapsed);
	});

	if (!isNew) {
		return (
			<Text tight size={size} tone="muted">
				{age}
			</Text>
		);
	}
	return (
		<Text tight weight="semibold" tone={timeLeft ? "danger" : "brand"}>
			{timeLeft ? `${timeLeft} left` : age}
		</Text>
	);
}
