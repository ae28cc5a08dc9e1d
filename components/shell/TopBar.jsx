import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useNewOrderCount } from "../../hooks/useBoard.js";
import { useAwaitingCount } from "../../hooks/useOutstanding.js";
import { useUnseenBookings } from "../../hooks/useReservationLists.js";
import { useHasRoom, useIsLandscape, useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NoticeStrip } from "../notices/index.js";
import { OrderingControls, PausedBanner } from "../pause/index.js";
import { TroubleDialog } from "../printers/index.js";
import { OnlyLookingBanner } from "../tenants/index.js";
import { Column, PillTabs, RingingOrder, Row } from "../ui/index.js";
import OfflineBanner from "./OfflineBanner.jsx";
import RestaurantName from "./RestaurantName.jsx";

/** The tabs, and the banners that must be seen from every one of them. */
export default function TopBar({ tabs, currentTab, onChangeTab }) {
	const styles = useStyles(createStyles);
	const { board } = useWorkspace();
	// In portrait the tabs have a row of their own, which leaves room to name a ringing order.
	const isLandscape = useIsLandscape();
	const hasRoomForAllLabels = useHasRoom(1260);
	const hasRoomForOneLabel = useHasRoom(isLandscape ? 800 : 500);
	const counts = {
		Orders: useNewOrderCount(),
		"Awaiting Payment": useAwaitingCount(),
		Reservations: useUnseenBookings().length,
	};

	const options = tabs.map(({ name, icon }) => ({
		value: name,
		label: name,
		icon,
		count: counts[name],
		iconOnly: !(name === currentTab ? hasRoomForOneLabel : hasRoomForAllLabels),
	}));
	const screens = (
		<PillTabs label="Screens" options={options} value={currentTab} onChange={onChangeTab} />
	);

	return (
		<View>
			<SafeAreaView edges={["top"]} style={styles.bar}>
				<Column style={styles.content}>
					<Row>
						<Row grow style={styles.name}>
							<RestaurantName />
						</Row>
						<RingingOrder isBoardShown={currentTab === "Orders"} onPress={board.highlight} />
						{isLandscape && screens}
						<OrderingControls />
					</Row>
					{!isLandscape && <Row>{screens}</Row>}
				</Column>
			</SafeAreaView>
			<PausedBanner />
			<OfflineBanner />
			<OnlyLookingBanner />
			<NoticeStrip />
			<TroubleDialog />
		</View>
	);
}

const createStyles = ({ colors, space, touch }) =>
	StyleSheet.create({
		bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
		name: { minWidth: touch },
		content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	});
