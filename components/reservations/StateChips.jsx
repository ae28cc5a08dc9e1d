import { lateness } from "@passbell/domain/reservations/day.js";
import { formatElapsed } from "@passbell/domain/time.js";
import { STATE_LOOKS } from "../../constants/reservationLabels.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";

export default function StateChips({ reservation }) {
	const lateBy = useServerTime((now) => {
		const overdue = lateness(reservation, now);
		return overdue > 0 && formatElapsed(overdue);
	});

	return (
		<>
			<Chip {...lookOf(reservation)} />
			{lateBy && <Chip label={`${lateBy} late`} icon="alarm" tone="danger" />}
		</>
	);
}

function lookOf({ state, isUnseen, isCancelledOnline }) {
	const look = { ...STATE_LOOKS[state], icon: isUnseen ? "notifications" : undefined };
	if (isCancelledOnline) return { ...look, label: "Cancelled by guest" };
	return isUnseen ? { ...look, label: "New" } : look;
}
