import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Banner from "./Banner.jsx";
import Row from "./Row.jsx";

const ERROR = { tone: "danger", icon: "alert-circle" };
const WARNING = { tone: "brand", icon: "warning" };

/** A dialog's buttons, with its error or warning beside them or, with no room there, above. */
export default function DialogFoot({ error, warning, actions }) {
	const styles = useStyles(createStyles);
	const hasWords = Boolean(error || warning);
	if (!hasWords && !actions) return null;

	return (
		<Row wrap style={styles.foot}>
			{hasWords && (
				<View style={styles.words}>
					<Banner
						inset
						numberOfLines={3}
						message={error || warning}
						{...(error ? ERROR : WARNING)}
					/>
				</View>
			)}
			{actions && (
				<Row wrap style={styles.actions}>
					{actions}
				</Row>
			)}
		</Row>
	);
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		foot: {
			paddingHorizontal: space.xl,
			paddingVertical: space.md,
			borderTopWidth: 1,
			borderColor: colors.line,
		},
		words: { flexGrow: 100, flexShrink: 1, flexBasis: scaled(340) },
		actions: { flexGrow: 1, maxWidth: "100%", justifyContent: "flex-end" },
	});
