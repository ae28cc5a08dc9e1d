import { useState } from "react";
import { StyleSheet } from "react-native";
import { useHasRoom, useIsLandscape, useStyles } from "../../hooks/useTheme.js";
import { DishesButton } from "../dishes/index.js";
import { LaterButton } from "../later/index.js";
import { OrderingBadges } from "../pause/index.js";
import { SearchDialog } from "../search/index.js";
import { Button, Column, Row } from "../ui/index.js";
import BoardFilters from "./BoardFilters.jsx";
import GlanceStrip from "./GlanceStrip.jsx";

/** One row in landscape and two in portrait, with room kept for the badges so that nothing moves. */
export default function BoardToolbar() {
	const styles = useStyles(createStyles);
	const isLandscape = useIsLandscape();
	const hasRoomForBadgeLabels = useHasRoom(920) || !isLandscape;
	const hasRoomForButtonLabels = useHasRoom(isLandscape ? 1180 : 620);
	const [dialog, setDialog] = useState(null);
	const close = () => setDialog(null);

	return (
		<Column style={styles.toolbar}>
			<Row wrap>
				<Row gap="md" style={styles.glance}>
					<GlanceStrip gap={hasRoomForBadgeLabels ? "xl" : "md"} />
					<OrderingBadges iconOnly={!hasRoomForBadgeLabels} />
				</Row>
				<LaterButton />
				{isLandscape && <BoardFilters />}
				<Row>
					<DishesButton isShort={!hasRoomForButtonLabels} />
					<Button
						label="Search"
						icon="search"
						iconOnly={!hasRoomForButtonLabels}
						onPress={() => setDialog("search")}
					/>
				</Row>
			</Row>
			{!isLandscape && <BoardFilters />}
			{dialog === "search" && <SearchDialog onClose={close} />}
		</Column>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		toolbar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
		glance: { flexGrow: 1 },
	});
