import { minutesFromPromise, punctuality } from "@passbell/domain/orders/promise.js";
import { formatElapsed, MINUTE } from "@passbell/domain/time.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";

/** Appears when the promised time is near or past. */
export default function PromiseChip({ order }) {
	const timing = useServerTime((now) => punctuality(order, now));
	const minutes = useServerTime((now) =>
		timing === "onTime" ? 0 : minutesFromPromise(order, now),
	);
	const gap = formatElapsed(minutes * MINUTE);

	if (timing === "late") return <Chip label={`${gap} late`} icon="alarm" tone="danger" />;
	if (timing === "dueSoon") return <Chip label={`Due in ${gap}`} icon="alarm" tone="brand" />;
	return null;
}
