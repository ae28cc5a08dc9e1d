import { isActive } from "@passbell/domain/reservations/states.js";
import { localTime } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { partyName } from "../../constants/reservationLabels.js";
import { dotted } from "../../constants/wording.js";
import { useTimezone } from "../../hooks/useWorkspace.js";
import { Column, Icon, Row, Text } from "../ui/index.js";
import StateChips from "./StateChips.jsx";

/** What a row says about its reservation. */
export default function ReservationSummary({ reservation }) {
	const timezone = useTimezone();
	const { time, partySize, tableLabel, note } = reservation;
	const tone = isActive(reservation) ? "text" : "muted";

	return (
		<Row gap="md">
			<Text size="lg" weight="bold" tone={tone} style={styles.time}>
				{localTime(time, timezone)}
			</Text>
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

const styles = StyleSheet.create({
	time: { flexShrink: 0 },
	title: { rowGap: 2 },
});
