import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Card, Icon, Row, Tappable, Text } from "../ui/index.js";

/**
 * A choice between looks, each shown by a sample.
 * @param {Record<string, string>} props.labels by value
 */
export default function SampleChoices({ title, labels, value, renderSample, onChange }) {
	const styles = useStyles(createStyles);

	return (
		<Card caption={title} gap="md">
			<Row gap="md" wrap role="radiogroup" aria-label={title}>
				{Object.entries(labels).map(([option, label]) => {
					const isChosen = option === value;
					return (
						<Tappable
							key={option}
							role="radio"
							aria-label={label}
							aria-checked={isChosen}
							onPress={() => onChange(option)}
							style={[styles.option, isChosen && styles.chosen]}
						>
							<View aria-hidden>{renderSample(option)}</View>
							<Row style={styles.label}>
								<Icon
									name={isChosen ? "checkmark-circle" : "ellipse-outline"}
									tone={isChosen ? "brand" : "muted"}
								/>
								<Text weight="bold" tone={isChosen ? "brand" : "text"}>
									{label}
								</Text>
							</Row>
						</Tappable>
					);
				})}
			</Row>
		</Card>
	);
}

const createStyles = ({ colors, tints, radius, scaled, space }) =>
	StyleSheet.create({
		option: {
			flexGrow: 1,
			flexBasis: scaled(116),
			gap: space.sm,
			padding: space.sm,
			borderRadius: radius.lg,
			borderWidth: 2,
			borderColor: colors.line,
			backgroundColor: colors.raised,
		},
		chosen: { borderColor: colors.brand, backgroundColor: tints.brand },
		label: { justifyContent: "center", paddingVertical: space.xs },
	});
