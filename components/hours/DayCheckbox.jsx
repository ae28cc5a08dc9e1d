import { StyleSheet } from "react-native";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { useStyles } from "../../hooks/useTheme.js";
import { Checkbox, Text } from "../ui/index.js";

export default function DayCheckbox({ day, label = DAY_NAMES[day], ...props }) {
	const styles = useStyles(createStyles);

	return (
		<Checkbox label={label} style={styles.checkbox} {...props}>
			<Text size="md" weight="bold">
				{DAY_NAMES[day]}
			</Text>
		</Checkbox>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		checkbox: { width: scaled(150), flexShrink: 1 },
	});
