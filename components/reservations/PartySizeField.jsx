import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Choices, Field, Input, Row, Text } from "../ui/index.js";

const COMMON_SIZES = ["1", "2", "3", "4", "5", "6", "7", "8"].map((size) => ({
	value: size,
	label: size,
}));

/** One tap for most parties, and a box to type in for a larger one. */
export default function PartySizeField({ control }) {
	const styles = useStyles(createStyles);
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name: "partySize" });

	return (
		<Field label="Party size" error={error?.message}>
			<Row wrap>
				<Choices
					label="Common party sizes"
					options={COMMON_SIZES}
					value={value}
					onChange={onChange}
				/>
				<Row>
					<Text tone="muted">or</Text>
					<Input
						ref={ref}
						aria-label="Party size"
						inputMode="numeric"
						selectTextOnFocus
						value={value}
						onChangeText={onChange}
						onBlur={onBlur}
						isInvalid={Boolean(error)}
						style={styles.box}
					/>
				</Row>
			</Row>
		</Field>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		box: { width: scaled(72) },
	});
