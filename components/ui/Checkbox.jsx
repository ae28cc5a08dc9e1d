import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Tappable from "./Tappable.jsx";

/** A box to tick, beside its children. `label` is only read out. */
export default function Checkbox({ label, isChecked, style, children, ...props }) {
	const styles = useStyles(createStyles);

	return (
		<Tappable
			role="checkbox"
			aria-label={label}
			aria-checked={isChecked}
			style={[styles.checkbox, style]}
			{...props}
		>
			<Icon
				name={isChecked ? "checkbox" : "square-outline"}
				size="xl"
				tone={isChecked ? "brand" : "muted"}
			/>
			{children}
		</Tappable>
	);
}

const createStyles = ({ space, touch }) =>
	StyleSheet.create({
		checkbox: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: touch },
	});
