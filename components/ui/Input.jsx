import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { FONT_FAMILIES } from "../../constants/fonts.js";
import { useIsFormLocked } from "../../hooks/useIsFormLocked.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { MAX_SYSTEM_SCALE } from "./Text.jsx";

/** The bare text box. Forms use TextField, which adds the label and the error. */
export default function Input({ isInvalid = false, editable = true, onBlur, style, ...props }) {
	const { colors, mode } = useTheme();
	const styles = useStyles(createStyles);
	const isLocked = useIsFormLocked() || !editable;
	const [isFocused, setIsFocused] = useState(false);

	function handleBlur() {
		setIsFocused(false);
		onBlur?.();
	}

	return (
		<TextInput
			disableFullscreenUI
			editable={!isLocked}
			keyboardAppearance={mode}
			maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
			placeholderTextColor={colors.muted}
			cursorColor={colors.brand}
			onFocus={() => setIsFocused(true)}
			onBlur={handleBlur}
			style={[
				styles.input,
				props.multiline && styles.multiline,
				isFocused && styles.focused,
				isInvalid && styles.invalid,
				isLocked && styles.locked,
				style,
			]}
			{...props}
		/>
	);
}

const createStyles = ({ colors, fontSize, radius, scaled, space, touch }) =>
	StyleSheet.create({
		input: {
			minHeight: touch,
			paddingHorizontal: space.md,
			paddingVertical: space.sm,
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.outline,
			backgroundColor: colors.raised,
			color: colors.text,
			fontFamily: FONT_FAMILIES.regular,
			fontSize: fontSize.md,
		},
		multiline: { minHeight: scaled(84), textAlignVertical: "top" },
		focused: {
			borderColor: colors.brand,
			outlineColor: colors.brand,
			outlineStyle: "solid",
			outlineWidth: 1,
		},
		locked: { color: colors.muted },
		invalid: { borderColor: colors.danger, outlineColor: colors.danger },
	});
