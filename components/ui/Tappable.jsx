import { Pressable, StyleSheet } from "react-native";
import { useIsFormLocked } from "../../hooks/useIsFormLocked.js";
import { useTakesTap } from "../../hooks/useSlideGuard.js";
import { useTablet } from "../../hooks/useTablet.js";

/** The base of every control: a role, a haptic tick, a pressed and a disabled look, and tap guards. */
export default function Tappable({
	onPress,
	disabled = false,
	style,
	disabledStyle = styles.disabled,
	...props
}) {
	const { device } = useTablet();
	const isDisabled = useIsFormLocked() || disabled;
	const takesTap = useTakesTap();

	function handlePress() {
		if (!takesTap()) return;
		device.hapticTick().catch((error) => device.log.warn("No haptic tick", error));
		onPress();
	}

	return (
		<Pressable
			role="button"
			disabled={isDisabled}
			onPress={handlePress}
			style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && disabledStyle]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.65 },
	disabled: { opacity: 0.4 },
});
