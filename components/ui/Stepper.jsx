import Button from "./Button.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A number with minus and plus buttons, which move it to the next multiple of `step`. */
export default function Stepper({
	label,
	value,
	onChange,
	min,
	max,
	step = 1,
	unit,
	format = String,
	disabled,
}) {
	const lower = Math.max(min, (Math.ceil(value / step) - 1) * step);
	const higher = Math.min(max, (Math.floor(value / step) + 1) * step);

	return (
		<Row spread gap="md">
			<Button
				iconOnly
				icon="remove"
				label={`Decrease ${label}`}
				disabled={disabled || value <= min}
				onPress={() => onChange(lower)}
			/>
			<Text size="lg" weight="bold" accessibilityLiveRegion="polite">
				{unit ? `${value} ${unit}` : format(value)}
			</Text>
			<Button
				iconOnly
				icon="add"
				label={`Increase ${label}`}
				disabled={disabled || value >= max}
				onPress={() => onChange(higher)}
			/>
		</Row>
	);
}
