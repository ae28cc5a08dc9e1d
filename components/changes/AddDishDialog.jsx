import { searchAmong } from "@passbell/domain/dishes/catalogue.js";
import { isSameName } from "@passbell/domain/names.js";
import { useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSoldOut } from "../../hooks/useDishes.js";
import { useList } from "../../hooks/useList.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney, useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded } from "../lists/index.js";
import { Chip, Dialog, Icon, SearchField, Tappable, Text } from "../ui/index.js";
import DishDialog from "./DishDialog.jsx";

/** Picks a dish of the last 30 days at its last price, or takes a typed one. */
export default function AddDishDialog({ order, onAdd, onClose }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const { catalogue } = useWorkspace().dishes;
	const { data } = useList(catalogue);
	const soldOut = useSoldOut(order.requestedFor);
	const search = useMemo(() => searchAmong(data?.dishes ?? []), [data]);
	const [typed, setTyped] = useState("");
	const [isTyping, setIsTyping] = useState(false);

	const renderDish = ({ item: dish }) => (
		<Tappable onPress={() => onAdd(dish)} style={styles.row}>
			<Text size="md" weight="semibold" style={styles.name}>
				{dish.name}
			</Text>
			{soldOut.some(({ name }) => isSameName(name, dish.name)) && (
				<Chip label="Sold out" tone="danger" />
			)}
			<Text size="md">{money(dish.unitPrice)}</Text>
		</Tappable>
	);
	const newDish = (
		<Tappable onPress={() => setIsTyping(true)} style={styles.row}>
			<Icon name="add" tone="brand" />
			<Text size="md" weight="semibold" tone="brand">
				{typed ? `New dish: ${typed}` : "New dish"}
			</Text>
		</Tappable>
	);

	return (
		<>
			<Dialog title="Add a dish" holdsList onClose={onClose}>
				<SearchField label="Search or type a dish" onChangeText={(text) => setTyped(text.trim())} />
				<FlatList
					data={search(typed)}
					keyExtractor={({ name }) => name}
					renderItem={renderDish}
					ListEmptyComponent={data ? null : <NotLoaded list={catalogue} what="dishes" />}
					ListHeaderComponent={typed ? null : newDish}
					ListFooterComponent={typed ? newDish : null}
					keyboardShouldPersistTaps="handled"
				/>
			</Dialog>
			{isTyping && (
				<DishDialog
					isNew
					dish={{ name: typed }}
					onSave={onAdd}
					onClose={() => setIsTyping(false)}
				/>
			)}
		</>
	);
}

const createStyles = ({ colors, space, touch }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.sm,
			minHeight: touch + space.sm,
			borderTopWidth: 1,
			borderColor: colors.line,
		},
		name: { flex: 1, marginVertical: space.sm },
	});
