import { StyleSheet } from "react-native";
import Text from "./Text.jsx";

/** The small capitals that name a panel, a lane or a group. */
export default function Caption({ tone = "muted", style, ...props }) {
	return <Text size="xs" weight="bold" tone={tone} style={[styles.caption, style]} {...props} />;
}

const styles = StyleSheet.create({
	caption: { textTransform: "uppercase", letterSpacing: 0.3 },
});
