import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme.js";
import { Text } from "../ui/index.js";

/**
 * Ordinary text over the drawing. On Android, SVG text is drawn a letter at a time from the left,
 * which would spell a right-to-left amount backwards.
 * @param props.chart from `layOutChart`
 */
export default function ChartLabels({ chart }) {
	const { space } = useTheme();
	const { bars, baseline, gridLines, left, slotWidth, labelHeight, axisLabelWidth } = chart;
	const box = (centre, top, width) => ({
		left: centre - width / 2,
		top,
		width,
		height: labelHeight,
	});

	return (
		<>
			{gridLines.map(({ y, label }) => (
				<Label
					key={label}
					text={label}
					style={[box(left / 2 - space.xs, y - labelHeight / 2, left), styles.toTheRight]}
				/>
			))}
			{bars
				.filter(({ amount }) => amount)
				.map(({ key, centre, top, amount }) => (
					<Label
						key={key}
						text={amount}
						style={box(centre, top - labelHeight, slotWidth)}
						isStrong
					/>
				))}
			{bars
				.filter(({ axisLabel }) => axisLabel)
				.map(({ key, centre, axisLabel }) => (
					<Label key={key} text={axisLabel} style={box(centre, baseline, axisLabelWidth)} />
				))}
		</>
	);
}

function Label({ text, isStrong = false, style }) {
	const look = isStrong ? { weight: "bold" } : { tone: "muted" };

	return (
		<View style={[styles.box, style]}>
			<Text size="xs" allowFontScaling={false} {...look}>
				{text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	box: { position: "absolute", alignItems: "center", justifyContent: "center" },
	toTheRight: { alignItems: "flex-end" },
});
