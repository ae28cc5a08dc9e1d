import { StyleSheet, View } from "react-native";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Text } from "../ui/index.js";

/** What saving would do to the total, and what would then be owed either way. */
export default function MoneyDifference({ order, preview }) {
	const money = useMoney();
	const { total, amountDue } = preview;
	const difference = total - order.total;
	if (difference === 0) return null;

	return (
		<View accessible accessibilityLiveRegion="polite" style={styles.figures}>
			<Text size="md" weight="bold" tone={amountDue < 0 ? "danger" : "brand"}>
				{dueWords(amountDue, money)}
			</Text>
			<Text tone="muted">
				{money(Math.abs(difference))} {difference < 0 ? "less" : "more"}, total {money(total)}
			</Text>
		</View>
	);
}

function dueWords(amountDue, money) {
	if (amountDue === 0) return "Nothing due";
	return amountDue < 0 ? `Refund ${money(-amountDue)}` : `Collect ${money(amountDue)}`;
}

const styles = StyleSheet.create({
	figures: { flexGrow: 1 },
});
