import { priceLines } from "@passbell/domain/orders/basket.js";
import { StyleSheet } from "react-native";
import { PAYMENT_METHOD_LABELS } from "../../constants/orderLabels.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Column, Row, Text } from "../ui/index.js";

/** How a basket adds up and, for an order that was not simply paid, what became of its money. */
export default function Totals({ basket }) {
	const money = useMoney();
	const { sum, includedTaxes } = priceLines(basket);

	return (
		<Column gap="xs">
			{sum.map((line, position) => (
				<Amount key={position} {...line} tone="muted" />
			))}
			<Amount label="Total" amount={basket.total} size="lg" weight="bold" />
			{includedTaxes.map(({ label, amount }, position) => (
				<Text key={position} tone="muted">
					includes {label} {money(amount)}
				</Text>
			))}
			{basket.payments && <Payments order={basket} />}
		</Column>
	);
}

function Payments({ order: { payments, amountDue } }) {
	if (payments.length === 0 || (payments.length === 1 && amountDue === 0)) return null;

	return (
		<>
			{payments.map(({ amount, method }, position) => (
				<Amount
					key={position}
					label={`${amount < 0 ? "Refunded" : "Paid"} (${PAYMENT_METHOD_LABELS[method] ?? method})`}
					amount={Math.abs(amount)}
					tone="muted"
				/>
			))}
			{amountDue > 0 && <Amount label="To collect" amount={amountDue} tone="brand" weight="bold" />}
			{amountDue < 0 && (
				<Amount label="To refund" amount={-amountDue} tone="danger" weight="bold" />
			)}
		</>
	);
}

function Amount({ label, amount, tone, ...textProps }) {
	const money = useMoney();

	return (
		<Row spread>
			<Text tone={tone} {...textProps}>
				{label}
			</Text>
			<Text {...textProps} style={styles.figure}>
				{money(amount)}
			</Text>
		</Row>
	);
}

const styles = StyleSheet.create({
	figure: { flexShrink: 0 },
});
