import { itemsToCook } from "@passbell/domain/orders/board.js";
import { FlatList, StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { useOrders } from "../../hooks/useWorkspace.js";
import { Dialog, EmptyState, Row, Text } from "../ui/index.js";

export default function AllDayDialog({ onClose }) {
	const styles = useStyles(createStyles);
	const dishes = itemsToCook(useOrders((state) => state.open));

	return (
		<Dialog title="All day" holdsList onClose={onClose}>
			{dishes.length === 0 ? (
				<EmptyState
					icon="layers-outline"
					title="Nothing to cook"
					message="Dishes are counted here from Accept until Ready."
				/>
			) : (
				<>
					<Text tone="muted">Everything that is accepted and not yet ready.</Text>
					<FlatList
						data={dishes}
						keyExtractor={(dish) => dish.name}
						renderItem={({ item }) => <Dish {...item} />}
						style={styles.list}
					/>
				</>
			)}
		</Dialog>
	);
}

function Dish({ name, qty }) {
	const styles = useStyles(createStyles);

	return (
		<Row accessible aria-label={`${qty} ${name}`} style={styles.dish}>
			<Text size="xl" weight="bold" tone="brand" style={styles.quantity}>
				{qty}×
			</Text>
			<Text size="lg" weight="semibold">
				{name}
			</Text>
		</Row>
	);
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		list: { flex: 1 },
		dish: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line },
		quantity: { minWidth: scaled(60), flexShrink: 0 },
	});
