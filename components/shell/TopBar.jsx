import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useNewOrderCount } from "../../hooks/useBoard.js";
import { useDraftCount } from "../../hooks/useDrafts.js";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { NoticeStrip } from "../notices/index.js";
import { OrderingControls, PausedBanner } from "../pause/index.js";
import { PillTabs, Row } from "../ui/index.js";
import OfflineBanner from "./OfflineBanner.jsx";
import RestaurantName from "./RestaurantName.jsx";

/** The tabs, and the banners that must be seen from every one of them. */
export default function TopBar({ tabs, currentTab, onChangeTab }) {
	const styles = useStyles(createStyles);
	const hasRoomForAllLabels = useHasRoom(1260);
	const hasRoomForOneLabel = useHasRoom(700);
	const counts = { Orders: useNewOrderCount(), "Awaiting Payment": useDraftCount() };

	const options = tabs.map(({ name, icon }) => ({
		value: name,
		label: name,
		icon,
		count: counts[name],
		iconOnly: !(name === currentTab ? hasRoomForOneLabel : hasRoomForAllLabels),
	}));

	return (
		<View>
			<SafeAreaView edges={["top"]} style={styles.bar}>
				<Row style={styles.content}>
					<Row grow>
						<RestaurantName />
					</Row>
					<PillTabs label="Screens" options={options} value={currentTab} onChange={onChangeTab} />
					<OrderingControls />
				</Row>
			</SafeAreaView>
			<PausedBanner />
			<OfflineBanner />
			<NoticeStrip />
		</View>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
		content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	});
