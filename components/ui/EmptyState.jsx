import { ScrollView, StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import IconTile from "./IconTile.jsx";
import Text from "./Text.jsx";

/** Fills an area that is empty or has failed, and says what to do next. Children are buttons. */
export default function EmptyState({ icon, tone = "brand", title, message, children }) {
	const styles = useStyles(createStyles);

	return (
		<ScrollView contentContainerStyle={styles.area} keyboardShouldPersistTaps="handled">
			<IconTile name={icon} tone={tone} isLarge />
			<Text role="heading" size="lg" weight="bold" style={styles.words}>
				{title}
			</Text>
			{message && (
				<Text tone="muted" style={styles.words}>
					{message}
				</Text>
			)}
			{children}
		</ScrollView>
	);
}

const createStyles = ({ space, scaled }) =>
	StyleSheet.create({
		area: {
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			gap: space.md,
			padding: space.xxl,
		},
		words: { textAlign: "center", maxWidth: scaled(440) },
	});
