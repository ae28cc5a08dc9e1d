import { useMemo } from "react";
import { FlatList } from "react-native";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { TapGuard } from "../ui/index.js";
import ReservationRow from "./ReservationRow.jsx";

// The state is part of it, since Complete appears just where Seat was.
const buttonKey = ({ id, state }) => `${id} ${state}`;

/** @param [props.date] the day that the list is of, which its rows then needn't name */
export default function ReservationList({ label, date, reservations, footer, onOpen }) {
	const keys = useMemo(() => reservations.map(buttonKey), [reservations]);
	const guard = useSlideGuard(keys);

	return (
		<FlatList
			aria-label={label}
			data={reservations}
			renderItem={({ item }) => (
				<TapGuard among={guard} showing={buttonKey(item)}>
					<ReservationRow reservation={item} listDate={date} onOpen={onOpen} />
				</TapGuard>
			)}
			ListFooterComponent={footer}
			windowSize={3}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
		/>
	);
}
