import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Icon, Tappable } from "../ui/index.js";

export default function RemoveButton({ label, ...props }) {
	const styles = useStyles(createStyles);

	return (
		<Tappable aria-label={label} style={styles.button} {...props}>
			<Icon name="close" tone="muted" />
		</Tappable>
	);
}

const createStyles = ({ touch }) =>
	StyleSheet.create({
		button: { width: touch, height: touch, alignItems: "center", justifyContent: "center" },
	});
