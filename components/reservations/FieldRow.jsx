import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Row } from "../ui/index.js";

/** Fields side by side where they fit, since a landscape tablet has more width than height. */
export default function FieldRow({ children }) {
	const styles = useStyles(createStyles);

	return (
		<Row wrap gap="md" style={styles.row}>
			{Children.map(children, (field) => (
				<View style={styles.field}>{field}</View>
			))}
		</Row>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		row: { alignItems: "flex-start" },
		field: { flexGrow: 1, flexBasis: scaled(190) },
	});
