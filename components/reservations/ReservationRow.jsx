import { isActive } from "@passbell/domain/reservations/states.js";
import isEqual from "fast-deep-equal";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { MOVE_LOOKS, partyName } from "../../constants/reservationLabels.js";
import { useAction } from "../../hooks/useAction.js";
import { useOfferedStates } from "../../hooks/useReservations.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, Row, Tappable } from "../ui/index.js";
import ReservationSummary from "./ReservationSummary.jsx";
import SwipeMoves from "./SwipeMoves.jsx";

function ReservationRow({ reservation, listDate, onOpen }) {
	const styles = useStyles(createStyles);
	const canWrite = useCanWrite(reservation.id);
	const { reservations } = useWorkspace();
	const [move] = useAction((state) => reservations.move(reservation, state));
	const { usualState, otherStates } = useOfferedStates(reservation);
	const canMove = isActive(reservation) && canWrite;
	const name = partyName(reservation);

	// The finger that lifts at the end of a swipe is not a tap.
	function renderContent(isAtRest) {
		const open = () => isAtRest && onOpen(reservation);
		return (
			<Row style={styles.content}>
				<Tappable accessibilityHint="Opens the reservation" onPress={open} style={styles.summary}>
					<ReservationSummary reservation={reservation} listDate={listDate} />
				</Tappable>
				{usualState && (
					<Button
						label={MOVE_LOOKS[usualState].label}
						aria-label={`${MOVE_LOOKS[usualState].label} ${name}`}
						primary={usualState === "seated"}
						disabled={!canMove}
						onPress={() => isAtRest && move(usualState)}
						style={styles.usualMove}
					/>
				)}
				<Button iconOnly icon="ellipsis-vertical" label={`More for ${name}`} onPress={open} />
			</Row>
		);
	}

	return (
		<View style={styles.card}>
			{/* The key closes a row that was left open when another tablet moved it. */}
			<SwipeMoves
				key={reservation.state}
				name={name}
				usualState={usualState}
				otherStates={otherStates}
				disabled={!canMove}
				onMove={move}
			>
				{renderContent}
			</SwipeMoves>
		</View>
	);
}

// Every fetch makes new objects of the whole day.
export default memo(ReservationRow, isEqual);

const createStyles = ({ colors, radius, scaled, space, touch }) =>
	StyleSheet.create({
		card: {
			marginBottom: space.sm,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.line,
			overflow: "hidden",
		},
		content: { padding: space.md, backgroundColor: colors.card },
		summary: { flex: 1, minHeight: touch, justifyContent: "center" },
		usualMove: { minWidth: scaled(100), paddingHorizontal: space.sm },
	});
