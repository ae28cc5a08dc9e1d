import { ScrollView, StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";

/** Scrolling content with the page's margins. Its buttons take a tap while the keyboard is up. */
export default function Page({ style, children }) {
	const styles = useStyles(createStyles);

	return (
		<ScrollView contentContainerStyle={[styles.page, style]} keyboardShouldPersistTaps="handled">
			{children}
		</ScrollView>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		page: { flexGrow: 1, padding: space.xl, gap: space.md },
	});
