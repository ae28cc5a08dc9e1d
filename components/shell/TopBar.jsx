import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useRingingOutOfSight } from "../../hooks/useOutOfSight.js";
import { useHasRoom, useIsLandscape, useIsShort, useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NoticeStrip } from "../notices/index.js";
import { OrderingControls, PausedBanner } from "../pause/index.js";
import { TroubleDialog } from "../printers/index.js";
import { OnlyLookingBanner } from "../tenants/index.js";
import { Column, RingingOrder, Row, StatusLine } from "../ui/index.js";
import OfflineBanner from "./OfflineBanner.jsx";
import RestaurantName from "./RestaurantName.jsx";
import ScreenTabs from "./ScreenTabs.jsx";

/** The tabs, and the banners that must be seen from every one of them. */
export default function TopBar({ tabs, currentTab, onChangeTab }) {
	const styles = useStyles(createStyles);
	const { board } = useWorkspace();
	// Otherwise the tabs have a row of their own, which leaves room to name a ringing order.
	const hasRoomForOneRow = useHasRoom(700);
	const isOneRow = useIsLandscape() && hasRoomForOneRow;
	const stacked = !useHasRoom(1260);
	const hasRoomForFullNames = useHasRoom(isOneRow ? 900 : 560);
	const isShort = useIsShort();
	const isBoardShown = currentTab === "Orders";
	const namesAnOrder = useRingingOutOfSight(isBoardShown).count > 0;

	const screens = (
		<ScreenTabs
			tabs={tabs}
			hasRoomForFullNames={hasRoomForFullNames}
			value={currentTab}
			stacked={stacked}
			onChange={onChangeTab}
		/>
	);

	return (
		<View>
			<SafeAreaView edges={["top"]} style={styles.bar}>
				<Column style={[styles.content, isShort && styles.slim]}>
					<Row>
						<Row grow style={styles.name}>
							<RestaurantName isCrowded={isOneRow && namesAnOrder} />
						</Row>
						<RingingOrder isBoardShown={isBoardShown} onPress={board.highlight} />
						{isOneRow && screens}
						<OrderingControls stacked={isOneRow ? stacked : !hasRoomForFullNames} />
					</Row>
					{!isOneRow && screens}
				</Column>
			</SafeAreaView>
			<StatusLine>
				<PausedBanner />
				<OfflineBanner />
				<OnlyLookingBanner />
			</StatusLine>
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
		slim: { paddingVertical: space.xs },
	});
