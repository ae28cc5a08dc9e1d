import { Picker } from "@react-native-picker/picker";
import { StyleSheet, View } from "react-native";
import { FONT_FAMILIES } from "../../constants/fonts.js";
import { useIsFormLocked } from "../../hooks/useIsFormLocked.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import Field from "./Field.jsx";

/**
 * The platform's own picker: a drop-down on Android and a wheel on iPad.
 * @param {{value: unknown, label: string}[]} props.options
 */
export default function Select({ label, options, value, onChange, ...fieldProps }) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const isLocked = useIsFormLocked();

	// The native pickers cannot carry a value such as null, so the choice is read by its position.
	return (
		<Field label={label} {...fieldProps}>
			<View style={[styles.frame, isLocked && styles.locked]}>
				<Picker
					accessibilityLabel={label}
					mode="dropdown"
					enabled={!isLocked}
					selectedValue={String(value)}
					onValueChange={(_value, position) => onChange(options[position].value)}
					dropdownIconColor={colors.text}
					style={styles.picker}
					itemStyle={styles.wheel}
				>
					{options.map((option) => (
						<Picker.Item
							key={String(option.value)}
							value={String(option.value)}
							label={option.label}
							color={colors.text}
							style={styles.option}
						/>
					))}
				</Picker>
			</View>
		</Field>
	);
}

const createStyles = ({ colors, fontSize, radius, space, touch }) => {
	const text = { color: colors.text, fontFamily: FONT_FAMILIES.regular, fontSize: fontSize.md };
	return StyleSheet.create({
		frame: {
			paddingHorizontal: space.sm,
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.outline,
			backgroundColor: colors.raised,
			overflow: "hidden",
		},
		// The wheel on iPad ignores `enabled`.
		locked: { opacity: 0.4, pointerEvents: "none" },
		picker: { ...text, minHeight: touch, borderWidth: 0, backgroundColor: colors.raised },
		option: { ...text, backgroundColor: colors.raised },
		wheel: { ...text, height: 3 * touch },
	});
};
