import { useDayAndTime } from "../../hooks/useWhen.js";
import { Text } from "../ui/index.js";

/** The day and time of an order for later, in large type. */
export default function RequestedTime({ order, size = "lg" }) {
	const dayAndTime = useDayAndTime();

	return (
		<Text size={size} weight="bold" tone="info">
			{dayAndTime(order.requestedFor)}
		</Text>
	);
}
