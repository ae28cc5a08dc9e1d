import { firstName } from "@passbell/domain/orders/board.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useShownOrder } from "../../hooks/useBoard.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney, useWhen } from "../../hooks/useWorkspace.js";
import { OrderChips } from "../orders/index.js";
import { Column, Icon, Row, Tappable, Text } from "../ui/index.js";

function HistoryRow({ pastOrder, onOpen }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const when = useWhen();
	// A finished order can still be marked paid while this list is open.
	const order = useShownOrder(pastOrder.id) ?? pastOrder;

	return (
		<Tappable accessibilityHint="Opens the order" onPress={() => onOpen(order)} style={styles.row}>
			<Column gap="xs" grow>
				<Text size="md" weight="bold" numberOfLines={1}>
					#{order.number} · {firstName(order)}
				</Text>
				<Row gap="xs" wrap>
					<OrderChips order={order} />
				</Row>
			</Column>
			<Column gap="xs" style={styles.figures}>
				<Text size="md" weight="bold">
					{money(order.total)}
				</Text>
				<Text tone="muted">{when(order.createdAt)}</Text>
			</Column>
			<Icon name="chevron-forward" tone="muted" />
		</Tappable>
	);
}

export default memo(HistoryRow);

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.md,
			paddingVertical: space.md,
			borderBottomWidth: 1,
			borderColor: colors.line,
		},
		figures: { alignItems: "flex-end" },
	});
