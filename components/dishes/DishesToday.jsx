import { itemsToCook } from "@passbell/domain/orders/board.js";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSoldOut } from "../../hooks/useDishes.js";
import { useList } from "../../hooks/useList.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useOrders, useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { Caption, Column, EmptyState, Row, Tappable, Text } from "../ui/index.js";
import SoldOutDialog from "./SoldOutDialog.jsx";
import StockList from "./StockList.jsx";

/** What is to cook, beside what is sold out. */
export default function DishesToday() {
	const styles = useStyles(createStyles);

	return (
		<Row grow gap="xxl" style={styles.columns}>
			<Column grow>
				<Caption>To cook</Caption>
				<ToCook />
			</Column>
			<Column grow>
				<Caption>Sold out</Caption>
				<SoldOut />
			</Column>
		</Row>
	);
}

function ToCook() {
	const styles = useStyles(createStyles);
	const dishes = itemsToCook(useOrders((state) => state.open));
	const [chosen, setChosen] = useState(null);

	const renderDish = ({ item: { name, qty } }) => (
		<Tappable
			aria-label={`${qty} ${name}`}
			accessibilityHint="Offers to mark it sold out"
			onPress={() => setChosen(name)}
			style={styles.dish}
		>
			<Text size="xl" weight="bold" tone="brand" style={styles.quantity}>
				{qty}×
			</Text>
			<Text size="lg" weight="semibold">
				{name}
			</Text>
		</Tappable>
	);
	const empty = (
		<EmptyState
			icon="layers-outline"
			title="Nothing to cook"
			message="Dishes are counted here from Accept until Ready."
		/>
	);

	return (
		<>
			<FlatList
				data={dishes}
				keyExtractor={({ name }) => name}
				renderItem={renderDish}
				ListEmptyComponent={empty}
			/>
			{chosen && <SoldOutDialog names={[chosen]} onClose={() => setChosen(null)} />}
		</>
	);
}

function SoldOut() {
	const list = useWorkspace().dishes.soldOut;
	const { data } = useList(list);
	const soldOut = useSoldOut();
	if (!data) return <NotLoaded list={list} what="sold-out dishes" />;

	const empty = (
		<EmptyState
			icon="checkmark"
			tone="success"
			title="Nothing is sold out"
			message="Search above, or tap a dish here or in an order."
		/>
	);
	return (
		<>
			<OutOfDateBanner inset list={list} what="this list" />
			<StockList entries={soldOut} ListEmptyComponent={empty} />
		</>
	);
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		columns: { alignItems: "stretch" },
		dish: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.sm,
			paddingVertical: space.md,
			borderTopWidth: 1,
			borderColor: colors.line,
		},
		quantity: { minWidth: scaled(52), flexShrink: 0 },
	});
