import { lineTotal } from "@passbell/domain/money.js";
import { StyleSheet, View } from "react-native";
import { dotted } from "../../constants/wording.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Banner, Column, Icon, Row, Text } from "../ui/index.js";
import Totals from "./Totals.jsx";

/** What an order or a draft holds: its notes, items and totals. */
export default function Basket({ basket }) {
	const { allergyNote, note, items } = basket;

	return (
		<Column gap="md">
			{allergyNote && (
				<Banner inset size="md" tone="danger" icon="warning" message={`Allergy: ${allergyNote}`} />
			)}
			{note && <Banner inset icon="chatbubble" message={note} />}
			{items.map((item, position) => (
				<Item key={position} item={item} />
			))}
			<Totals basket={basket} />
		</Column>
	);
}

function Item({ item }) {
	const styles = useStyles(createStyles);
	const money = useMoney();

	return (
		<View style={styles.item}>
			<Text size="lg" weight="bold" tone="brand" style={styles.quantity}>
				{item.qty}×
			</Text>
			<Column gap="xs" grow>
				<Text size="lg" weight="bold">
					{item.name}
				</Text>
				{item.modifiers.length > 0 && <Text tone="muted">{dotted(...item.modifiers)}</Text>}
				{item.note && (
					<Row gap="xs">
						<Icon name="chatbubble" size="sm" tone="brand" />
						<Text tone="brand">{item.note}</Text>
					</Row>
				)}
			</Column>
			<Text size="md" style={styles.price}>
				{money(lineTotal(item))}
			</Text>
		</View>
	);
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		item: {
			flexDirection: "row",
			gap: space.sm,
			paddingBottom: space.md,
			borderBottomWidth: 1,
			borderColor: colors.line,
		},
		quantity: { minWidth: scaled(44), flexShrink: 0 },
		price: { flexShrink: 0, paddingTop: 2 },
	});
