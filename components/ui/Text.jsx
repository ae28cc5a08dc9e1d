import { Text as NativeText, StyleSheet } from "react-native";
import { FONT_FAMILIES } from "../../constants/fonts.js";
import { useTheme } from "../../hooks/useTheme.js";

// The system's text size adds to the app's own, and past this the lanes no longer hold a card.
export const MAX_SYSTEM_SCALE = 1.15;

/** `tight` is for a single line, which needs less room above and below than a paragraph. */
export default function Text({
	size = "sm",
	weight = "regular",
	tone = "text",
	tight = false,
	style,
	...props
}) {
	const theme = useTheme();
	// Inter's tabular style also widens hyphens, so plain words do without it.
	const hasFigures = /\d/.test(String(props.children));
	const look = {
		color: theme.colors[tone],
		fontFamily: FONT_FAMILIES[weight],
		fontSize: theme.fontSize[size],
		lineHeight: Math.round(theme.fontSize[size] * (tight ? 1.15 : 1.3)),
	};

	return (
		<NativeText
			maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
			style={[styles.text, hasFigures && styles.figures, look, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	// A long word breaks, rather than push what is beside it out of sight.
	text: { flexShrink: 1, minWidth: 0 },
	figures: { fontVariant: ["tabular-nums"] },
});
