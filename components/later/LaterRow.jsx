import { itemCount } from "@passbell/domain/orders/board.js";
import { nameToCall } from "@passbell/domain/orders/customer.js";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { ALLERGY_LOOK, TYPE_LOOKS, UNCONFIRMED_LOOK } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useMoney, useWorkspace } from "../../hooks/useWorkspace.js";
import { useIsUnconfirmed } from "../../hooks/useWrites.js";
import { DueChip, RequestedTime, StartNowButton } from "../orders/index.js";
import { Chip, Row, Tappable, Text } from "../ui/index.js";

/** An order has no `heldUntil` for as long as its Accept is on its way to the server. */
function LaterRow({ order }) {
	const styles = useStyles(createStyles);
	const { board } = useWorkspace();
	const money = useMoney();
	const when = useWhen();
	const isUnconfirmed = useIsUnconfirmed(order.id);
	const { id, number, type, tableLabel, total, heldUntil } = order;

	return (
		<Row gap="md" style={styles.row}>
			<Tappable
				accessibilityHint="Opens the order"
				onPress={() => board.openOrder(id)}
				style={styles.summary}
			>
				<Row wrap>
					<RequestedTime order={order} />
					{order.allergyNote && <Chip {...ALLERGY_LOOK} />}
					<DueChip order={order} />
					{isUnconfirmed && <Chip {...UNCONFIRMED_LOOK} />}
				</Row>
				<Text size="md" weight="semibold" numberOfLines={1}>
					{dotted(`#${number}`, TYPE_LOOKS[type].label, tableLabel ?? nameToCall(order))}
				</Text>
				<Text tone="muted">
					{dotted(
						counted(itemCount(order), "item"),
						money(total),
						heldUntil && `Starts ${when(heldUntil)}`,
					)}
				</Text>
			</Tappable>
			<StartNowButton order={order} tone="info" />
		</Row>
	);
}

export default memo(LaterRow);

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		row: { borderBottomWidth: 1, borderColor: colors.line },
		summary: { flex: 1, gap: space.xs, paddingVertical: space.md },
	});
