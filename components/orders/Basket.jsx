import { namesOn } from "@passbell/domain/dishes/soldOut.js";
import { lineTotal } from "@passbell/domain/money.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { SoldOutChip, SoldOutDialog } from "../dishes/index.js";
import { Banner, Column, Icon, Row, Tappable, Text } from "../ui/index.js";
import Totals from "./Totals.jsx";

/** What an order or a draft holds: its notes, items and totals. */
export default function Basket({ basket }) {
	const { allergyNote, note, items, requestedFor } = basket;
	const [tapped, setTapped] = useState(null);

	return (
		<Column gap="md">
			{allergyNote && (
				<Banner inset size="md" tone="danger" icon="warning" message={`Allergy: ${allergyNote}`} />
			)}
			{note && <Banner inset icon="chatbubble" message={note} />}
			{items.map((item, position) => (
				<Item
					key={position}
					item={item}
					requestedFor={requestedFor}
					onPress={() => setTapped(item)}
				/>
			))}
			<Totals basket={basket} />
			{tapped && <SoldOutDialog names={namesOn(tapped)} onClose={() => setTapped(null)} />}
		</Column>
	);
}

function Item({ item, requestedFor, onPress }) {
	const styles = useStyles(createStyles);
	const money = useMoney();

	return (
		<Tappable accessibilityHint="Offers to mark it sold out" onPress={onPress} style={styles.item}>
			<Text size="lg" weight="bold" tone="brand" style={styles.quantity}>
				{item.qty}×
			</Text>
			<Column gap="xs" grow>
				<Row wrap>
					<Text size="lg" weight="bold">
						{item.name}
					</Text>
					<SoldOutChip item={item} requestedFor={requestedFor} />
				</Row>
				{item.modifiers.map((modifier, position) => (
					<Text key={position} size="lg">
						{modifier}
					</Text>
				))}
				{item.note && (
					<Row gap="xs">
						<Icon name="chatbubble" size="md" tone="brand" />
						<Text size="lg" tone="brand">
							{item.note}
						</Text>
					</Row>
				)}
			</Column>
			<Row style={styles.price}>
				<Text size="md">{money(lineTotal(item))}</Text>
				<Icon name="ellipsis-vertical" size="md" tone="muted" />
			</Row>
		</Tappable>
	);
}

const createStyles = ({ colors, scaled, space, touch }) =>
	StyleSheet.create({
		item: {
			flexDirection: "row",
			gap: space.sm,
			minHeight: touch,
			paddingBottom: space.md,
			borderBottomWidth: 1,
			borderColor: colors.line,
		},
		quantity: { minWidth: scaled(44), flexShrink: 0 },
		price: { alignSelf: "flex-start", paddingTop: 2 },
	});
