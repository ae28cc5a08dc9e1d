import { inServiceOrder } from "@passbell/domain/reservations/day.js";
import { isActive } from "@passbell/domain/reservations/states.js";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { KIND_LOOKS } from "../../constants/reservationLabels.js";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { Caption, Card, Column, PillTabs, Row, Text } from "../ui/index.js";
import ReservationList from "./ReservationList.jsx";

/** Bookings beside walk-ins or, where only one list fits, the one of `shownKind`. */
export default function DayLists({ reservations, shownKind, onShowKind, ...listProps }) {
	const styles = useStyles(createStyles);
	const isSideBySide = useHasRoom(900);
	const lists = useMemo(() => listsOf(reservations), [reservations]);
	const tabs = lists.map(({ kind, title, rows }) => ({
		value: kind,
		label: title,
		count: rows.filter(isActive).length,
	}));

	return (
		<Row grow gap="lg" style={styles.lists}>
			{lists
				.filter(({ kind }) => isSideBySide || kind === shownKind)
				.map(({ kind, title, rows }) => (
					<Column key={kind} grow>
						{isSideBySide ? (
							<Caption role="heading" tone="text" style={styles.title}>
								{title}
							</Caption>
						) : (
							<Row>
								<PillTabs label="Lists" options={tabs} value={kind} onChange={onShowKind} />
							</Row>
						)}
						<ReservationList
							label={`${title} list`}
							reservations={rows}
							footer={
								rows.length === 0 && (
									<Card>
										<Text tone="muted">{KIND_LOOKS[kind].empty}</Text>
									</Card>
								)
							}
							{...listProps}
						/>
					</Column>
				))}
		</Row>
	);
}

function listsOf(reservations) {
	const ordered = inServiceOrder(reservations);
	return Object.entries(KIND_LOOKS).map(([kind, { title }]) => ({
		kind,
		title,
		rows: ordered.filter((reservation) => reservation.kind === kind),
	}));
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		lists: { alignItems: "stretch", paddingHorizontal: space.lg },
		title: { flexShrink: 0 },
	});
