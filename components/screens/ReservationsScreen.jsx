import { localDate } from "@passbell/domain/time.js";
import { useState } from "react";
import { useReservationsOn, useShownDate } from "../../hooks/useReservations.js";
import { useTimezone, useToday } from "../../hooks/useWorkspace.js";
import { BookingDialog, DayView, ReservationDetail, WalkInDialog } from "../reservations/index.js";

export default function ReservationsScreen() {
	const timezone = useTimezone();
	const today = useToday();
	const [date, showDate] = useShownDate();
	const [shownKind, showKind] = useState("booking");
	const [openedId, setOpenedId] = useState(null);
	const [edited, setEdited] = useState(null);
	const reservations = useReservationsOn(date);
	const opened = reservations?.find(({ id }) => id === openedId);
	const Form = edited?.kind === "walkin" ? WalkInDialog : BookingDialog;

	// It has moved to another day, and must not spring open when that day is shown.
	if (openedId && !opened) setOpenedId(null);

	function editOpened() {
		setOpenedId(null);
		setEdited(opened);
	}

	function showSaved({ kind, time }) {
		setEdited(null);
		showKind(kind);
		showDate(localDate(time, timezone));
	}

	return (
		<>
			<DayView
				date={date}
				reservations={reservations}
				shownKind={shownKind}
				onShowDate={showDate}
				onShowKind={showKind}
				onAdd={(start) => setEdited({ ...start, date: date < today ? today : date })}
				onOpen={setOpenedId}
			/>
			{opened && (
				<ReservationDetail
					reservation={opened}
					onEdit={editOpened}
					onClose={() => setOpenedId(null)}
				/>
			)}
			{edited && <Form reservation={edited} onSaved={showSaved} onClose={() => setEdited(null)} />}
		</>
	);
}
