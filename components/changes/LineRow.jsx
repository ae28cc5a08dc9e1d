import { MAX_QUANTITY } from "@passbell/domain/orders/schemas.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { dotted } from "../../constants/wording.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Button, Row, Stepper, TapGuard, Text } from "../ui/index.js";
import DishDialog from "./DishDialog.jsx";

/** One line in the editor. A removed one keeps its place, so that nothing moves under a finger. */
export default function LineRow({ row: { item, was }, onChange }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const [isEditing, setIsEditing] = useState(false);
	const { name, qty, unitPrice, modifiers, note } = item;
	const isRemoved = qty === 0;

	function save(dish) {
		onChange(was === 0 ? dish : { note: dish.note });
		setIsEditing(false);
	}

	return (
		<Row wrap style={styles.row}>
			<View style={styles.words}>
				<Text
					size="md"
					weight="bold"
					tone={isRemoved ? "muted" : "text"}
					style={isRemoved && styles.removed}
				>
					{name}
				</Text>
				<Text tone="muted">{dotted(money(unitPrice), stateOf(was, qty))}</Text>
				{modifiers.length > 0 && <Text>{dotted(...modifiers)}</Text>}
				{note && <Text tone="brand">{note}</Text>}
			</View>
			<Row>
				<View style={styles.stepper}>
					<Stepper
						label={name}
						min={0}
						max={MAX_QUANTITY}
						value={qty}
						onChange={(count) => onChange({ qty: count })}
					/>
				</View>
				<Button
					iconOnly
					icon="create-outline"
					label={`Edit ${name}`}
					disabled={isRemoved}
					onPress={() => setIsEditing(true)}
				/>
				<TapGuard showing={isRemoved}>
					<Button
						iconOnly
						icon={isRemoved ? "arrow-undo" : "trash-outline"}
						tone={isRemoved ? "text" : "danger"}
						label={`${isRemoved ? "Put back" : "Remove"} ${name}`}
						onPress={() => onChange({ qty: isRemoved ? Math.max(was, 1) : 0 })}
					/>
				</TapGuard>
			</Row>
			{isEditing && (
				<DishDialog
					dish={item}
					isNew={was === 0}
					onSave={save}
					onClose={() => setIsEditing(false)}
				/>
			)}
		</Row>
	);
}

function stateOf(was, qty) {
	if (qty === 0) return "Removed";
	if (was === 0) return "Added";
	return qty !== was && `Was ${was}`;
}

const createStyles = ({ colors, scaled, space, touch }) =>
	StyleSheet.create({
		row: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.line },
		words: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(140) },
		removed: { textDecorationLine: "line-through" },
		stepper: { minWidth: 2 * touch + scaled(50) },
	});
