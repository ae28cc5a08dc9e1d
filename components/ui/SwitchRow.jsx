import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import ListRow from "./ListRow.jsx";
import Tappable from "./Tappable.jsx";
import Text from "./Text.jsx";

/** A setting that is on or off. The whole row is the target, as the switch alone is too small. */
export default function SwitchRow({ title, value, onChange, disabled, ...rowProps }) {
	const { colors } = useTheme();

	return (
		<Tappable
			role="switch"
			aria-label={title}
			aria-checked={value}
			disabled={disabled}
			onPress={() => onChange(!value)}
		>
			<ListRow title={title} {...rowProps}>
				<Text weight="semibold" tone={value ? "brand" : "muted"}>
					{value ? "On" : "Off"}
				</Text>
				<View aria-hidden style={styles.untouchable}>
					<Switch
						value={value}
						thumbColor={colors.onAlarm}
						trackColor={{ false: colors.outline, true: colors.brandFill }}
					/>
				</View>
			</ListRow>
		</Tappable>
	);
}

const styles = StyleSheet.create({
	untouchable: { pointerEvents: "none" },
});
