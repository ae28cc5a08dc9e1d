import { nameToCall } from "@passbell/domain/orders/customer.js";
import { isHandedOver, isOpen, lastTimeOf } from "@passbell/domain/orders/status.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { dotted } from "../../constants/wording.js";
import { useShownOrder } from "../../hooks/useBoard.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { OrderChips, PromiseChip } from "../orders/index.js";
import { Column, Icon, Row, Tappable, Text } from "../ui/index.js";

function FoundOrderRow({ found, onOpen }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const when = useWhen();
	const order = useShownOrder(found.id) ?? found;
	const { number, address, tableLabel, customerPhone, reference } = order;

	return (
		<Tappable accessibilityHint="Opens the order" onPress={() => onOpen(order)} style={styles.row}>
			<Column gap="xs" grow>
				<Row>
					<Text size="md" weight="bold" numberOfLines={1} style={styles.title}>
						#{number} · {nameToCall(order)}
					</Text>
					<Text tone="muted" numberOfLines={1}>
						{dotted(address ?? tableLabel, customerPhone, reference)}
					</Text>
				</Row>
				<Row gap="xs" wrap>
					<OrderChips order={order} />
					<PromiseChip order={order} />
				</Row>
			</Column>
			<Column gap="xs" style={styles.figures}>
				<Text size="md" weight="bold" tone={isOpen(order) ? "text" : "muted"}>
					{timing(order, when)}
				</Text>
				<Text tone="muted">{money(order.total)}</Text>
			</Column>
			<Icon name="chevron-forward" tone="muted" />
		</Tappable>
	);
}

export default memo(FoundOrderRow);

/** For an open order, the answer to "Where is my food?" */
function timing(order, when) {
	if (!isOpen(order)) return when(order.createdAt);
	// A handover that is still being saved has no time yet.
	const leftAt = isHandedOver(order) && lastTimeOf(order.status, order);
	if (leftAt) return `Since ${when(leftAt)}`;
	const dueAt = order.promisedAt ?? order.requestedFor;
	return dueAt ? `Due ${when(dueAt)}` : `Placed ${when(order.createdAt)}`;
}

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
		title: { flexShrink: 0, maxWidth: "60%" },
		figures: { alignItems: "flex-end" },
	});
