import { localDate } from "@passbell/domain/time.js";
import { useState } from "react";
import { useStore } from "zustand";
import { useShownDate } from "../../hooks/useReservationLists.js";
import { useTimezone, useToday, useWorkspace } from "../../hooks/useWorkspace.js";
import {
	BookingDialog,
	DayView,
	ReservationDetail,
	UnseenDialog,
	WalkInDialog,
} from "../reservations/index.js";

export default function ReservationsScreen() {
	const { unseenBookings } = useWorkspace();
	const isUnseenListOpen = useStore(unseenBookings, (state) => state.isListOpen);
	const timezone = useTimezone();
	const today = useToday();
	const [date, showDate] = useShownDate();
	const [shownKind, showKind] = useState("booking");
	const [opened, open] = useState(null);
	const [edited, setEdited] = useState(null);
	const Form = edited?.kind === "walkin" ? WalkInDialog : BookingDialog;

	function edit(reservation) {
		open(null);
		setEdited(reservation);
	}

	function showSaved({ kind, state, time }) {
		setEdited(null);
		showKind(kind);
		// A party that sat down before midnight is among today's.
		showDate(state === "seated" ? today : localDate(time, timezone));
	}

	return (
		<>
			<DayView
				date={date}
				shownKind={shownKind}
				onShowDate={showDate}
				onShowKind={showKind}
				onAdd={(start) => setEdited({ ...start, date: date < today ? today : date })}
				onOpen={open}
			/>
			{isUnseenListOpen && <UnseenDialog onOpen={open} onClose={unseenBookings.closeList} />}
			{opened && <ReservationDetail opened={opened} onEdit={edit} onClose={() => open(null)} />}
			{edited && <Form reservation={edited} onSaved={showSaved} onClose={() => setEdited(null)} />}
		</>
	);
}
