import { coverCount } from "@passbell/domain/reservations/day.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDay } from "../../hooks/useReservationLists.js";
import { useTablesOn } from "../../hooks/useTables.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useToday, useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { Column, EmptyState, Figure } from "../ui/index.js";
import DayLists from "./DayLists.jsx";
import DayToolbar from "./DayToolbar.jsx";
import ListArea from "./ListArea.jsx";
import ReservationSearch from "./ReservationSearch.jsx";
import TableStrip from "./TableStrip.jsx";
import UnseenBanner from "./UnseenBanner.jsx";

export default function DayView({ date, onShowDate, onAdd, onOpen, ...listProps }) {
	const styles = useStyles(createStyles);
	const list = useWorkspace().reservations.on(date);
	const day = useDay(date);
	const isToday = useToday() === date;
	const tables = useTablesOn(date);
	const freeCount = tables.filter(({ holder }) => !holder).length;
	const [isSearching, setIsSearching] = useState(false);

	function openTable({ label, holder }) {
		if (holder) onOpen(holder);
		else onAdd({ kind: isToday ? "walkin" : "booking", tableLabel: label });
	}

	if (isSearching) {
		return (
			<Column grow gap="md" style={styles.day}>
				<ReservationSearch onOpen={onOpen} onClose={() => setIsSearching(false)} />
			</Column>
		);
	}
	return (
		<Column grow gap="md" style={styles.day}>
			<DayToolbar
				date={date}
				onShowDate={onShowDate}
				onSearch={() => setIsSearching(true)}
				onAdd={onAdd}
			>
				<Figure label="Covers" value={day ? coverCount(day.own) : "—"} />
				{day && isToday && tables.length > 0 && (
					<Figure
						label="Tables free"
						value={freeCount}
						tone={freeCount > 0 ? "success" : "danger"}
					/>
				)}
			</DayToolbar>
			{day && <OutOfDateBanner list={list} what="reservations" />}
			{day && <TableStrip tables={tables} onPress={openTable} />}
			<UnseenBanner />
			<ListArea>
				{!day && <NotLoaded list={list} what="reservations" />}
				{day?.shown.length === 0 && (
					<EmptyState
						icon="calendar-outline"
						title="No reservations for this day"
						message="Add a booking or a walk-in above. Online bookings appear here as they are made."
					/>
				)}
				{day?.shown.length > 0 && (
					<DayLists
						key={date}
						date={date}
						reservations={day.shown}
						onOpen={onOpen}
						{...listProps}
					/>
				)}
			</ListArea>
		</Column>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		day: { paddingTop: space.md },
	});
