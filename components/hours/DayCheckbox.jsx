import { StyleSheet } from "react-native";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { useStyles } from "../../hooks/useTheme.js";
import { Icon, Tappable, Text } from "../ui/index.js";

export default function DayCheckbox({ day, label = DAY_NAMES[day], isChecked, ...props }) {
	const styles = useStyles(createStyles);

	return (
		<Tappable
			role="checkbox"
			aria-label={label}
			aria-checked={isChecked}
			style={styles.checkbox}
			{...props}
		>
			<Icon
				name={isChecked ? "checkbox" : "square-outline"}
				size="xl"
				tone={isChecked ? "brand" : "muted"}
			/>
			<Text size="md" weight="bold">
				{DAY_NAMES[day]}
			</Text>
		</Tappable>
	);
}

const createStyles = ({ scaled, space, touch }) =>
	StyleSheet.create({
		checkbox: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.sm,
			width: scaled(150),
			flexShrink: 1,
			minHeight: touch,
		},
	});
