import { StyleSheet, View } from "react-native";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import Column from "./Column.jsx";

/** Its children, with a narrower part beside them or, with no room there, below. */
export default function WithAside({ aside, children }) {
	const styles = useStyles(createStyles);
	const isSideBySide = useHasRoom(680);

	return (
		<View style={[styles.parts, isSideBySide && styles.sideBySide]}>
			<Column grow={isSideBySide}>{children}</Column>
			<Column gap="md" style={isSideBySide && styles.aside}>
				{aside}
			</Column>
		</View>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		parts: { gap: space.xxl },
		sideBySide: { flexDirection: "row" },
		aside: { width: "36%", minWidth: 300 },
	});
