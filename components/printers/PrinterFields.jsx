import { CHARACTER_SETS } from "@passbell/domain/printing/characterSets.js";
import { BUZZERS, PAPER_WIDTHS } from "@passbell/domain/printing/printers.js";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { usePrintSetup } from "../../hooks/usePrinting.js";
import { Row, Select, TextField } from "../ui/index.js";

const WIDTH_OPTIONS = PAPER_WIDTHS.map((value) => ({ value, label: `${value} mm` }));
const CHARACTER_SET_OPTIONS = Object.entries(CHARACTER_SETS).map(([value, { label }]) => ({
	value,
	label,
}));
const BUZZER_OPTIONS = Object.entries(BUZZERS).map(([value, label]) => ({ value, label }));
const NO_BACKUP = { value: null, label: "None" };

export default function PrinterFields({ control, printer }) {
	const backups = usePrintSetup()
		.printers.filter(({ id }) => id !== printer.id)
		.map(({ id, name }) => ({ value: id, label: name }));

	return (
		<>
			<TextField
				control={control}
				name="name"
				label="Name"
				placeholder="Such as Kitchen or Bar"
				autoCapitalize="words"
			/>
			{printer.connection === "tcp" && (
				<Row gap="md" style={styles.pair}>
					<TextField
						control={control}
						name="host"
						label="Host"
						hint="The IP address on the printer’s self-test sheet."
						inputMode="url"
						autoCapitalize="none"
						autoCorrect={false}
						style={styles.wide}
					/>
					<TextField
						control={control}
						name="port"
						label="Port"
						inputMode="numeric"
						style={styles.narrow}
					/>
				</Row>
			)}
			<Row gap="md" style={styles.pair}>
				<SelectField
					control={control}
					name="characterSet"
					label="Character set"
					hint="Test print checks this. Letters outside it print too."
					options={CHARACTER_SET_OPTIONS}
					style={styles.wide}
				/>
				<SelectField
					control={control}
					name="widthMm"
					label="Paper width"
					options={WIDTH_OPTIONS}
					style={styles.narrow}
				/>
			</Row>
			<Row gap="md" style={styles.pair}>
				<SelectField
					control={control}
					name="buzzer"
					label="Buzzer"
					hint="Epson and Star use the drawer socket. A cash drawer on it would open."
					options={BUZZER_OPTIONS}
					style={styles.wide}
				/>
				{backups.length > 0 && (
					<SelectField
						control={control}
						name="backupId"
						label="Backup printer"
						hint="Takes the tickets that fail on this one."
						options={[NO_BACKUP, ...backups]}
						style={styles.narrow}
					/>
				)}
			</Row>
		</>
	);
}

function SelectField({ control, name, ...selectProps }) {
	const { field } = useController({ control, name });
	return <Select value={field.value} onChange={field.onChange} {...selectProps} />;
}

const styles = StyleSheet.create({
	pair: { alignItems: "flex-start" },
	wide: { flex: 2 },
	narrow: { flex: 1 },
});
