import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Icon from "./Icon.jsx";
import Input from "./Input.jsx";

export default function SearchField({ label, ...inputProps }) {
	const styles = useStyles(createStyles);

	return (
		<View style={styles.field}>
			<Input
				aria-label={label}
				placeholder={label}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				maxLength={200}
				style={styles.input}
				{...inputProps}
			/>
			<View style={styles.icon}>
				<Icon name="search" tone="muted" />
			</View>
		</View>
	);
}

const createStyles = ({ fontSize, space }) =>
	StyleSheet.create({
		field: { justifyContent: "center" },
		input: { paddingLeft: fontSize.lg + space.xl },
		icon: { position: "absolute", left: space.md, pointerEvents: "none" },
	});
