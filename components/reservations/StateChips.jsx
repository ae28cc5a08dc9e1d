import { lateness } from "@passbell/domain/reservations/day.js";
import { formatElapsed } from "@passbell/domain/time.js";
import { STATE_LOOKS } from "../../constants/reservationLabels.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";

export default function StateChips({ reservation }) {
	const look = STATE_LOOKS[reservation.state];
	const lateBy = useServerTime((now) => {
		const overdue = lateness(reservation, now);
		return overdue > 0 && formatElapsed(overdue);
	});

	return (
		<>
			<Chip {...look} label={reservation.isCancelledOnline ? "Cancelled by guest" : look.label} />
			{reservation.isUnseen && <Chip label="New" icon="notifications" tone="brand" />}
			{lateBy && <Chip label={`${lateBy} late`} icon="alarm" tone="danger" />}
		</>
	);
}
