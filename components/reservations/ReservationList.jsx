import { useCallback, useMemo } from "react";
import { FlatList } from "react-native";
import { KIND_LOOKS } from "../../constants/reservationLabels.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { Card, Text } from "../ui/index.js";
import ReservationRow from "./ReservationRow.jsx";

// The state is part of it, since Complete appears just where Seat was.
const buttonKey = ({ id, state }) => `${id} ${state}`;

/** @param props.isCovered by a dialog, whose last tap must not fall through as it closes */
export default function ReservationList({ kind, reservations, isLaterDay, isCovered, onOpen }) {
	const { title, empty } = KIND_LOOKS[kind];
	const keys = useMemo(
		() => reservations.map(isCovered ? () => "dialog" : buttonKey),
		[reservations, isCovered],
	);
	const allowsTapOnKey = useSlideGuard(keys);
	const allowsTapOn = useCallback(
		(reservation) => allowsTapOnKey(buttonKey(reservation)),
		[allowsTapOnKey],
	);

	return (
		<FlatList
			aria-label={`${title} list`}
			data={reservations}
			renderItem={({ item }) => (
				<ReservationRow
					reservation={item}
					isLaterDay={isLaterDay}
					allowsTapOn={allowsTapOn}
					onOpen={onOpen}
				/>
			)}
			ListEmptyComponent={
				<Card>
					<Text tone="muted">{empty}</Text>
				</Card>
			}
			windowSize={3}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
		/>
	);
}
