import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";

/** Children side by side. `spread` pushes them to the two ends; `grow` takes the spare width. */
export default function Row({ gap = "sm", wrap, spread, grow, style, ...props }) {
	const { space } = useTheme();
	const options = [wrap && styles.wrap, spread && styles.spread, grow && styles.grow];
	return <View style={[styles.row, { gap: space[gap] }, options, style]} {...props} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	spread: { justifyContent: "space-between" },
	grow: { flex: 1 },
});
