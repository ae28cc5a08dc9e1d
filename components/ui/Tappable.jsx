import { Pressable, StyleSheet } from "react-native";
import { useTablet } from "../../hooks/useTablet.js";

/** The base of every control: a role, a haptic tick, and a pressed and a disabled look. */
export default function Tappable({
	onPress,
	disabled = false,
	style,
	disabledStyle = styles.disabled,
	...props
}) {
	const { device } = useTablet();

	function handlePress() {
		device.hapticTick().catch((error) => device.log.warn("No haptic tick", error));
		onPress();
	}

	return (
		<Pressable
			role="button"
			disabled={disabled}
			onPress={handlePress}
			style={({ pressed }) => [style, pressed && styles.pressed, disabled && disabledStyle]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.4 },
});
