import { coverCount, searchReservations } from "@passbell/domain/reservations/day.js";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useInstantOn, useTablesAt } from "../../hooks/useTables.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useToday, useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { Column, Figure, SteadyArea } from "../ui/index.js";
import DayLists from "./DayLists.jsx";
import DaySearch from "./DaySearch.jsx";
import DayToolbar from "./DayToolbar.jsx";
import EmptyDay from "./EmptyDay.jsx";
import TableStrip from "./TableStrip.jsx";

/** @param props.reservations those of `date`; undefined until they have arrived */
export default function DayView({ date, reservations, onShowDate, onAdd, onOpen, ...listProps }) {
	const styles = useStyles(createStyles);
	const list = useWorkspace().reservations.on(date);
	const today = useToday();
	const isToday = date === today;
	const tables = useTablesAt(useInstantOn(date), reservations);
	const freeCount = tables.filter(({ holder }) => !holder).length;
	const [query, setQuery] = useState(null);
	const matches = useMemo(
		() => searchReservations(reservations ?? [], query ?? ""),
		[reservations, query],
	);

	function openTable({ label, holder }) {
		if (holder) onOpen(holder.id);
		else onAdd({ kind: isToday ? "walkin" : "booking", tableLabel: label });
	}

	return (
		<Column grow gap="md" style={styles.day}>
			<DayToolbar
				date={date}
				onShowDate={onShowDate}
				onSearch={() => setQuery(query ?? "")}
				onAdd={onAdd}
			>
				<Figure label="Covers" value={reservations ? coverCount(reservations) : "—"} />
				{reservations && isToday && tables.length > 0 && (
					<Figure
						label="Tables free"
						value={freeCount}
						tone={freeCount > 0 ? "success" : "danger"}
					/>
				)}
			</DayToolbar>
			{reservations && <OutOfDateBanner list={list} what="reservations" />}
			{query !== null && <DaySearch onChange={setQuery} onClose={() => setQuery(null)} />}
			{query === null && reservations && <TableStrip tables={tables} onPress={openTable} />}
			{!reservations && <NotLoaded list={list} what="reservations" />}
			{reservations && matches.length === 0 && <EmptyDay isSearched={reservations.length > 0} />}
			{matches.length > 0 && (
				<SteadyArea>
					<DayLists
						key={date}
						reservations={matches}
						isLaterDay={date > today}
						onOpen={onOpen}
						{...listProps}
					/>
				</SteadyArea>
			)}
		</Column>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		day: { paddingTop: space.md },
	});
