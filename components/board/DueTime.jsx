import { longWaitInReady } from "@passbell/domain/orders/promise.js";
import { isHandedOver, isInKitchen } from "@passbell/domain/orders/status.js";
import { formatElapsed, localTime } from "@passbell/domain/time.js";
import { useChosenPrepMinutes } from "../../hooks/useBoard.js";
import { useServerTime, useTimezone } from "../../hooks/useWorkspace.js";
import { usePromiseLook } from "../orders/index.js";
import { Text } from "../ui/index.js";

/** When the food is due. A warning takes its place, so that no card grows as time passes. */
export default function DueTime({ order, ...textProps }) {
	const look = useDueTimeLook(order);
	if (!look) return null;

	return (
		<Text weight="semibold" tone={look.tone} {...textProps}>
			{look.label}
		</Text>
	);
}

function useDueTimeLook(order) {
	const timezone = useTimezone();
	const chosenMinutes = useChosenPrepMinutes(order);
	const nearOrLate = usePromiseLook(order);
	const inReadyFor = useServerTime((now) => {
		const wait = longWaitInReady(order, now);
		return wait && formatElapsed(wait);
	});

	if (chosenMinutes) return { label: `Prep ${chosenMinutes} min` };
	if (nearOrLate) return nearOrLate;
	if (inReadyFor) return { label: `Ready ${inReadyFor}`, tone: "brand" };
	if (!order.promisedAt || isHandedOver(order)) return null;
	return {
		label: `Due ${localTime(order.promisedAt, timezone)}`,
		tone: isInKitchen(order) ? "text" : "muted",
	};
}
