import { nameToCall } from "@passbell/domain/orders/customer.js";
import { wantedAt } from "@passbell/domain/orders/later.js";
import { StyleSheet } from "react-native";
import { statusLabel, TYPE_LOOKS } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { DueChip, SetbackChips } from "../orders/index.js";
import { Button, Checkbox, Column, Row, Text } from "../ui/index.js";

export default function LeftOverRow({ order, isChosen, onToggle, onPay }) {
	const when = useWhen();
	const canWrite = useCanWrite(order.id);
	const { number, type, status } = order;

	return (
		<Row>
			<Checkbox
				label={`Finish order ${number}`}
				isChecked={isChosen}
				onPress={onToggle}
				style={styles.choice}
			>
				<Column gap="xs" grow>
					<Text size="md" weight="bold" numberOfLines={1}>
						{dotted(`#${number}`, order.tableLabel ?? nameToCall(order))}
					</Text>
					<Text tone="muted">
						{dotted(statusLabel(type, status), TYPE_LOOKS[type].label, when(wantedAt(order)))}
					</Text>
				</Column>
			</Checkbox>
			<SetbackChips order={order} />
			<DueChip order={order} />
			{order.amountDue > 0 && status !== "new" && (
				<Button
					label="Mark paid"
					aria-label={`Mark order ${number} paid`}
					disabled={!canWrite}
					onPress={onPay}
				/>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	choice: { flex: 1 },
});
