import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Button from "./Button.jsx";
import Row from "./Row.jsx";

/**
 * A handful of one-tap answers, of which one can be chosen.
 * @param {{value: unknown, label: string, icon?: string}[]} props.options
 * @param props.even shares the width equally, for short labels such as numbers
 */
export default function Choices({ label, options, value, onChange, even = false }) {
	const styles = useStyles(createStyles);

	return (
		<Row wrap role="radiogroup" aria-label={label}>
			{options.map((option) => {
				const isChosen = option.value === value;
				return (
					<Button
						key={option.label}
						role="radio"
						aria-checked={isChosen}
						label={option.label}
						icon={option.icon}
						tone={isChosen ? "brand" : "text"}
						onPress={() => onChange(option.value)}
						style={[styles.choice, even && styles.even, isChosen && styles.chosen]}
					/>
				);
			})}
		</Row>
	);
}

const createStyles = ({ colors, tints }) =>
	StyleSheet.create({
		choice: { maxWidth: "100%" },
		even: { flex: 1, paddingHorizontal: 0 },
		chosen: { borderColor: colors.brand, backgroundColor: tints.brand },
	});
