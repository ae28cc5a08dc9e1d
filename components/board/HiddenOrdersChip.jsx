import { StyleSheet, View } from "react-native";
import { counted, dotted } from "../../constants/wording.js";
import { useHiddenOrderCount } from "../../hooks/useBoard.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Button } from "../ui/index.js";

/** Stands under the lanes, where it can come and go without moving a filter or a card. */
export default function HiddenOrdersChip() {
	const styles = useStyles(createStyles);
	const { board } = useWorkspace();
	const count = useHiddenOrderCount();
	if (count === 0) return null;

	return (
		<View style={styles.foot}>
			<Button
				label={dotted(`${counted(count, "open order")} hidden`, "Show all")}
				icon="eye-off-outline"
				tone="brand"
				onPress={board.clearFilters}
				style={styles.chip}
			/>
		</View>
	);
}

const createStyles = ({ colors, radius, space, tints }) =>
	StyleSheet.create({
		foot: {
			alignItems: "center",
			padding: space.xs,
			borderTopWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.card,
		},
		chip: { borderRadius: radius.xl, borderColor: colors.brand, backgroundColor: tints.brand },
	});
