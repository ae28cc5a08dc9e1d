import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";

/** Holds each `Status` side by side, so that several take no more height than one. */
export default function StatusLine({ inset = false, children }) {
	const styles = useStyles(createStyles);
	return <View style={[styles.line, inset && styles.inset]}>{children}</View>;
}

const createStyles = ({ radius }) =>
	StyleSheet.create({
		line: { flexDirection: "row", flexWrap: "wrap", gap: 1 },
		inset: { borderRadius: radius.md, overflow: "hidden" },
	});
