import { itemCount } from "@passbell/domain/orders/board.js";
import { nameToCall } from "@passbell/domain/orders/customer.js";
import { agesFrom } from "@passbell/domain/orders/later.js";
import { isInKitchen } from "@passbell/domain/orders/status.js";
import { formatElapsed, formatStopwatch, HOUR } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";
import { useAnswerCountdown } from "../../hooks/useBoard.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney, useServerTime } from "../../hooks/useWorkspace.js";
import { useIsUnconfirmed } from "../../hooks/useWrites.js";
import { ChangedChip } from "../changes/index.js";
import { DueChip, PromiseChip, RequestedTime, SetbackChips } from "../orders/index.js";
import { TicketChip } from "../printers/index.js";
import { Chip, Column, Icon, Row, Text } from "../ui/index.js";

const AGE_TONES = { onTime: "muted", dueSoon: "brand", late: "danger" };

/** What a card says about its order. */
export default function OrderSummary({ order, timing }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const isUnconfirmed = useIsUnconfirmed(order.id);
	const type = TYPE_LOOKS[order.type];
	// Until the food is ready, chips come and go by themselves, and must not move the buttons.
	const keepsRoomForChips = order.status === "new" || isInKitchen(order);

	return (
		<Column gap="xs">
			<Row spread wrap style={styles.line}>
				<Text size="xl" weight="bold">
					#{order.number}
				</Text>
				<Age order={order} tone={order.status === "new" ? "brand" : AGE_TONES[timing]} />
			</Row>
			{order.requestedFor && <RequestedTime order={order} />}
			<Row gap="xs">
				<Icon name={type.icon} size="sm" tone="muted" />
				<Text numberOfLines={1}>{dotted(type.label, order.tableLabel ?? nameToCall(order))}</Text>
			</Row>
			<Row spread wrap style={styles.line}>
				<Text tone="muted">{counted(itemCount(order), "item")}</Text>
				<Text weight="bold">{money(order.total)}</Text>
			</Row>
			<Row gap="xs" wrap style={keepsRoomForChips && styles.chipLine}>
				{order.allergyNote && <Chip label="Allergy" icon="warning" tone="danger" />}
				<ChangedChip order={order} />
				<DueChip order={order} />
				{isUnconfirmed && <Chip label="Not confirmed" icon="cloud-offline" tone="brand" />}
				<SetbackChips order={order} />
				<PromiseChip order={order} />
				<TicketChip order={order} />
			</Row>
		</Column>
	);
}

/** Seconds matter only while an order waits to be accepted. At the end they count down instead. */
function Age({ order, tone }) {
	const timeLeft = useAnswerCountdown(order);
	const age = useServerTime((now) => {
		const elapsed = now - Date.parse(agesFrom(order));
		const showsSeconds = order.status === "new" && elapsed < HOUR;
		return showsSeconds ? formatStopwatch(elapsed) : formatElapsed(elapsed);
	});

	return (
		<Text weight="semibold" tone={timeLeft ? "danger" : tone}>
			{timeLeft ? `${timeLeft} left` : age}
		</Text>
	);
}

const createStyles = ({ chipHeight, space }) =>
	StyleSheet.create({
		line: { rowGap: 0, columnGap: space.xs },
		chipLine: { minHeight: chipHeight },
	});
