import { StyleSheet, View } from "react-native";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";

export default function IconTile({ name, tone = "brand", isLarge = false }) {
	const theme = useTheme();
	const styles = useStyles(createStyles);

	return (
		<View style={[styles.tile, isLarge && styles.large, { backgroundColor: theme.tints[tone] }]}>
			<Icon name={name} tone={tone} size={isLarge ? "xxl" : "xl"} />
		</View>
	);
}

const createStyles = ({ radius }) =>
	StyleSheet.create({
		tile: {
			width: 44,
			height: 44,
			borderRadius: radius.sm,
			alignItems: "center",
			justifyContent: "center",
		},
		large: { width: 64, height: 64, borderRadius: radius.lg },
	});
