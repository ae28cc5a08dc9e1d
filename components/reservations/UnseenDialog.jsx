import { FlatList, StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { useUnseenBookings } from "../../hooks/useReservationLists.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Column, Dialog, EmptyState, Icon, TapGuard, Tappable } from "../ui/index.js";
import ReservationSummary from "./ReservationSummary.jsx";

/** Online bookings and cancellations of every day, until someone has seen them. */
export default function UnseenDialog({ onOpen, onClose }) {
	const styles = useStyles(createStyles);
	const { unseenBookings, isWatching } = useWorkspace();
	const isOffline = useIsOffline();
	const unseen = useUnseenBookings();
	const closeIfOpen = useWhileMounted(onClose);
	const [markAllSeen, isMarking] = useAction(() =>
		unseenBookings.markSeen(unseen).then(closeIfOpen),
	);

	// The guard keeps a tap from clearing one that came in as the finger fell.
	const actions = isWatching && unseen.length > 0 && (
		<TapGuard showing={unseen.map(({ id, state }) => id + state).join()}>
			<Button
				primary
				label="Got it"
				busy={isMarking}
				disabled={isOffline}
				onPress={() => markAllSeen()}
			/>
		</TapGuard>
	);

	return (
		<Dialog title="New online" width={640} holdsList actions={actions} onClose={onClose}>
			<FlatList
				aria-label="Unseen bookings"
				data={unseen}
				renderItem={({ item }) => (
					<Tappable
						accessibilityHint="Opens the reservation"
						onPress={() => onOpen(item)}
						style={styles.row}
					>
						<Column grow>
							<ReservationSummary reservation={item} />
						</Column>
						<Icon name="chevron-forward" tone="muted" />
					</Tappable>
				)}
				ListEmptyComponent={
					<EmptyState
						icon="checkmark-done"
						title="All seen"
						message="The next online booking or cancellation will chime."
					/>
				}
			/>
		</Dialog>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			paddingVertical: space.md,
			borderBottomWidth: 1,
			borderColor: colors.line,
		},
	});
