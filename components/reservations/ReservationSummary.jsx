import { isActive } from "@passbell/domain/reservations/states.js";
import { localDate, localTime } from "@passbell/domain/time.js";
import { StyleSheet, View } from "react-native";
import { partyName } from "../../constants/reservationLabels.js";
import { dotted, shortDay } from "../../constants/wording.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useTimezone, useToday } from "../../hooks/useWorkspace.js";
import { Column, Icon, Row, Text } from "../ui/index.js";
import StateChips from "./StateChips.jsx";

/** What a row says about its reservation. It names the day, unless that is `listDate`. */
export default function ReservationSummary({ reservation, listDate }) {
	const styles = useStyles(createStyles);
	const today = useToday();
	const timezone = useTimezone();
	const { time, partySize, tableLabel, note } = reservation;
	const date = localDate(time, timezone);
	const tone = isActive(reservation) ? "text" : "muted";

	return (
		<Row gap="md">
			<View>
				<Text size="lg" weight="bold" tone={tone}>
					{localTime(time, timezone)}
				</Text>
				{date !== listDate && (
					<Text size="xs" weight="semibold" tone="muted" style={!listDate && styles.day}>
						{shortDay(date, today)}
					</Text>
				)}
			</View>
			<Column gap="xs" grow>
				<Row wrap style={styles.title}>
					<Text size="md" weight="bold" tone={tone} numberOfLines={1}>
						{partyName(reservation)}
					</Text>
					<StateChips reservation={reservation} />
				</Row>
				<Row gap="xs">
					<Icon name="people" size="sm" tone="muted" />
					<Text tone="muted" numberOfLines={1}>
						{dotted(partySize, tableLabel, note)}
					</Text>
				</Row>
			</Column>
		</Row>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		// Keeps the names in line, in a list of several days.
		day: { minWidth: scaled(84) },
		title: { rowGap: 2 },
	});
