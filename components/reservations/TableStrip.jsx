import { FlatList, StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import TableTile from "./TableTile.jsx";

export default function TableStrip({ tables, onPress }) {
	const styles = useStyles(createStyles);
	if (tables.length === 0) return null;

	return (
		<FlatList
			horizontal
			aria-label="Tables"
			data={tables}
			renderItem={({ item }) => <TableTile table={item} onPress={() => onPress(item)} />}
			CellRendererComponent={GrowingCell}
			initialNumToRender={14}
			windowSize={3}
			style={styles.strip}
			contentContainerStyle={styles.tiles}
		/>
	);
}

/** Lets a few tables share out the width of the screen. */
function GrowingCell({ onLayout, children }) {
	const styles = useStyles(createStyles);
	return (
		<View onLayout={onLayout} style={styles.cell}>
			{children}
		</View>
	);
}

const createStyles = ({ scaled, space }) =>
	StyleSheet.create({
		strip: { flexGrow: 0, flexShrink: 0 },
		tiles: { flexGrow: 1, paddingHorizontal: space.md },
		cell: { flexGrow: 1, maxWidth: scaled(288), paddingHorizontal: space.xs },
	});
