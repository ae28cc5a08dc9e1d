import { memo, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useHasRoom, useStyles, useTheme } from "../../hooks/useTheme.js";
import { useLaneNames } from "../../hooks/useBoard.js";
import Lane from "./Lane.jsx";

const NARROWEST_LANE = 180;
const SCROLLING_LANE = 228;

/** The lanes share the width where all fit, and scroll sideways where they do not. */
function Lanes() {
	const { scaled, space } = useTheme();
	const styles = useStyles(createStyles);
	const lanes = useLaneNames();
	const allFit = useHasRoom(lanes.length * NARROWEST_LANE);
	const sharedWidth = useWindowDimensions().width - 2 * space.md;
	const laneWidth = allFit ? sharedWidth / lanes.length : scaled(SCROLLING_LANE);
	const scrollView = useRef(null);

	return (
		<ScrollView
			ref={scrollView}
			horizontal
			scrollEnabled={!allFit}
			style={styles.board}
			contentContainerStyle={[
				styles.lanes,
				{ width: allFit ? "100%" : lanes.length * laneWidth + 2 * space.md },
			]}
		>
			{lanes.map((lane, position) => (
				<Lane
					key={lane}
					lane={lane}
					cardWidth={laneWidth - 2 * space.xs}
					onReveal={() => scrollView.current?.scrollTo({ x: allFit ? 0 : position * laneWidth })}
				/>
			))}
		</ScrollView>
	);
}

export default memo(Lanes);

const createStyles = ({ space }) =>
	StyleSheet.create({
		board: { flex: 1 },
		lanes: { paddingHorizontal: space.md },
	});
