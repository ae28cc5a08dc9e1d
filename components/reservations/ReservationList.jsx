import { useMemo } from "react";
import { FlatList } from "react-native";
import { KIND_LOOKS } from "../../constants/reservationLabels.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { Card, TapGuard, Text } from "../ui/index.js";
import ReservationRow from "./ReservationRow.jsx";

// The state is part of it, since Complete appears just where Seat was.
const buttonKey = ({ id, state }) => `${id} ${state}`;

export default function ReservationList({ kind, reservations, isLaterDay, onOpen }) {
	const { title, empty } = KIND_LOOKS[kind];
	const keys = useMemo(() => reservations.map(buttonKey), [reservations]);
	const guard = useSlideGuard(keys);

	return (
		<FlatList
			aria-label={`${title} list`}
			data={reservations}
			renderItem={({ item }) => (
				<TapGuard among={guard} showing={buttonKey(item)}>
					<ReservationRow reservation={item} isLaterDay={isLaterDay} onOpen={onOpen} />
				</TapGuard>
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
