import { listedTable, tableKey } from "@passbell/domain/reservations/tables.js";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Field, Row, TextField } from "../ui/index.js";
import TableTile from "./TableTile.jsx";

const LABEL = "Table (optional)";

/** Offers the restaurant's tables, and a second tap lets one go. With no list, a label is typed. */
export default function TableField({ control, tables, onlyFree = false }) {
	if (tables.length === 0) {
		return (
			<TextField
				control={control}
				name="tableLabel"
				label={LABEL}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
		);
	}
	return <TableChoices control={control} tables={tables} onlyFree={onlyFree} />;
}

function TableChoices({ control, tables, onlyFree }) {
	const styles = useStyles(createStyles);
	const { field, formState } = useController({ control, name: "tableLabel" });
	const { value, onChange } = field;
	const isChosen = (table) => tableKey(table.label) === tableKey(value);
	const offered = [
		...unlisted(formState.defaultValues.tableLabel, tables),
		...tables.filter((table) => !onlyFree || !table.holder || isChosen(table)),
	];

	return (
		<Field label={LABEL} hint={offered.length === 0 && "No table is free right now."}>
			<Row wrap role="radiogroup" aria-label={LABEL}>
				{offered.map((table) => (
					<TableTile
						key={table.label}
						table={table}
						role="radio"
						aria-checked={isChosen(table)}
						onPress={() => onChange(isChosen(table) ? "" : table.label)}
						style={[styles.choice, isChosen(table) && styles.chosen]}
					/>
				))}
			</Row>
		</Field>
	);
}

/** A reservation keeps its table when that is taken off the restaurant's list. */
function unlisted(label, tables) {
	return label && !listedTable(label, tables) ? [{ label, isUnlisted: true }] : [];
}

const createStyles = ({ colors, scaled, tints }) =>
	StyleSheet.create({
		choice: {
			minWidth: scaled(118),
			borderWidth: 2,
			borderColor: colors.raised,
			backgroundColor: colors.raised,
		},
		chosen: { borderColor: colors.brand, backgroundColor: tints.brand },
	});
