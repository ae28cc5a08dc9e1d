import { itemCount } from "@passbell/domain/orders/board.js";
import { StyleSheet, View } from "react-native";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Card, Column, Icon, Row, Tappable, Text } from "../ui/index.js";
import AgeChip from "./AgeChip.jsx";

const DISHES_NAMED = 5;

/**
 * A draft or an order in Awaiting Payment. Children are the chips beside its amount.
 * @param props.customer what tells it from another of the same title
 */
export default function PaymentCard({
	basket,
	title,
	customer,
	amount,
	tone = "brand",
	children,
	...tappableProps
}) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const money = useMoney();
	const type = TYPE_LOOKS[basket.type];
	const dishes = basket.items.slice(0, DISHES_NAMED).map(({ qty, name }) => `${qty}× ${name}`);

	return (
		<Tappable {...tappableProps}>
			<Card style={styles.card}>
				<View style={[styles.bar, { backgroundColor: colors[tone] }]} />
				<Column style={styles.content}>
					<Row spread>
						<Text size="xl" weight="bold" numberOfLines={1}>
							{title}
						</Text>
						<AgeChip since={basket.createdAt} />
					</Row>
					<Row gap="xs">
						<Icon name={type.icon} size="sm" tone="muted" />
						<Text numberOfLines={1}>
							{dotted(type.label, customer, counted(itemCount(basket), "item"))}
						</Text>
					</Row>
					<Text tone="muted" numberOfLines={1}>
						{dishes.join(", ")}
					</Text>
				</Column>
				<Row wrap style={styles.foot}>
					<Text size="xl" weight="bold" style={styles.total}>
						{money(amount)}
					</Text>
					{children}
					<Icon name="chevron-forward" tone="muted" />
				</Row>
			</Card>
		</Tappable>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		card: { padding: 0, gap: 0, overflow: "hidden" },
		bar: { height: 3 },
		content: { paddingHorizontal: space.lg, paddingVertical: space.md },
		foot: {
			paddingHorizontal: space.lg,
			paddingVertical: space.md,
			borderTopWidth: 1,
			borderColor: colors.line,
		},
		total: { flexGrow: 1 },
	});
