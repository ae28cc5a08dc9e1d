import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useHasRoom, useIsShort, useStyles } from "../../hooks/useTheme.js";
import { DishesButton } from "../dishes/index.js";
import { LaterButton } from "../later/index.js";
import { OrderingBadges } from "../pause/index.js";
import { SearchDialog } from "../search/index.js";
import { Button, Row } from "../ui/index.js";
import FilterButton from "./FilterButton.jsx";
import FilterTabs from "./FilterTabs.jsx";
import GlanceStrip from "./GlanceStrip.jsx";
import UndoLastMove from "./UndoLastMove.jsx";

/** It never wraps, so a button or a badge that comes or goes moves no card under a finger. */
export default function BoardToolbar() {
	const styles = useStyles(createStyles);
	const isShort = useIsShort();
	const isOneRow = useHasRoom(700);
	const hasRoomForTabs = useHasRoom(1260);
	const buttonLook = { bare: true, stacked: !useHasRoom(isOneRow ? 940 : 590) };
	const [isSearching, setIsSearching] = useState(false);

	return (
		<View style={[styles.toolbar, isOneRow && styles.oneRow, !isShort && styles.roomy]}>
			<Row gap="md" style={styles.glance}>
				<GlanceStrip />
				<OrderingBadges />
				<UndoLastMove {...buttonLook} />
			</Row>
			<Row style={styles.buttons}>
				<LaterButton {...buttonLook} />
				{hasRoomForTabs ? <FilterTabs /> : <FilterButton {...buttonLook} />}
				<DishesButton {...buttonLook} />
				<Button label="Search" icon="search" onPress={() => setIsSearching(true)} {...buttonLook} />
			</Row>
			{isSearching && <SearchDialog onClose={() => setIsSearching(false)} />}
		</View>
	);
}

const createStyles = ({ space, touch }) =>
	StyleSheet.create({
		toolbar: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: 2 },
		oneRow: { flexDirection: "row", justifyContent: "space-between" },
		roomy: { paddingTop: space.md, paddingBottom: space.md },
		buttons: { marginLeft: -space.sm },
		glance: { flexShrink: 1, minHeight: touch },
	});
