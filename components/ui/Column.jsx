import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";

/** Children one under another. `grow` takes the spare room. */
export default function Column({ gap = "sm", grow, style, ...props }) {
	const { space } = useTheme();
	return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
	grow: { flex: 1 },
});
