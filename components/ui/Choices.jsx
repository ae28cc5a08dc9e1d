import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import Button from "./Button.jsx";
import Row from "./Row.jsx";

/**
 * A handful of one-tap answers, of which one can be chosen.
 * @param {{value: unknown, label: string, icon?: string}[]} props.options
 */
export default function Choices({ label, options, value, onChange }) {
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
						style={[styles.choice, isChosen && styles.chosen]}
					/>
				);
			})}
		</Row>
	);
}

const createStyles = ({ colors, tints }) =>
	StyleSheet.create({
		choice: { maxWidth: "100%" },
		chosen: { borderColor: colors.brand, backgroundColor: tints.brand },
	});
