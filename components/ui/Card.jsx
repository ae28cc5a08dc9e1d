import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Caption from "./Caption.jsx";
import Column from "./Column.jsx";

/** A panel on the page. `raised` is for one that lies on another card, as in a dialog. */
export default function Card({ caption, raised = false, style, children, ...props }) {
	const styles = useStyles(createStyles);

	return (
		<Column style={[raised ? styles.raised : styles.card, style]} {...props}>
			{caption && <Caption>{caption}</Caption>}
			{children}
		</Column>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		card: {
			padding: space.lg,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.card,
		},
		raised: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.raised },
	});
