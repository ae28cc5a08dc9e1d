import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Banner } from "../ui/index.js";

/** Stands beside a form's buttons, where it shows however far the form is scrolled. */
export default function TableWarning({ message }) {
	const styles = useStyles(createStyles);

	return (
		<View style={styles.warning}>
			<Banner inset icon="warning" numberOfLines={2} message={message} />
		</View>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		warning: { flexGrow: 1, flexBasis: scaled(340) },
	});
