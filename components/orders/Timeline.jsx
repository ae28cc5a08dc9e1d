import { TIMER } from "@passbell/domain/deadlines.js";
import { AUTO_ACCEPT, STOREFRONT } from "@passbell/domain/orders/placing.js";
import { StyleSheet, View } from "react-native";
import { PAYMENT_METHOD_LABELS, STATUS_LOOKS, statusLabel } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";
import { useChangeWords } from "../../hooks/useChanges.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { useWhen } from "../../hooks/useWhen.js";
import { Card, Row, Text } from "../ui/index.js";

const NOT_STAFF = {
	[STOREFRONT]: "Online",
	[AUTO_ACCEPT]: "Automatically",
	[TIMER]: "Automatically",
};

export default function Timeline({ order }) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const when = useWhen();
	const wordsOf = useChangeWords();

	return (
		<Card raised caption="Timeline" style={styles.timeline}>
			{order.timeline.map((entry, position) => {
				const tone = STATUS_LOOKS[entry.what]?.tone ?? "brand";
				return (
					<View key={position} accessible>
						<Row>
							<View style={[styles.dot, { backgroundColor: colors[tone] }]} />
							<Text style={styles.what}>{describe(entry, order)}</Text>
							<Text tone="muted">{when(entry.when)}</Text>
						</Row>
						{entry.change && (
							<Text style={styles.indented}>
								{wordsOf(entry.change).join("\n") || "Prices confirmed"}
							</Text>
						)}
						{entry.what !== "placed" && (
							<Text size="xs" tone="muted" numberOfLines={1} style={styles.indented}>
								{NOT_STAFF[entry.who] ?? entry.who}
							</Text>
						)}
					</View>
				);
			})}
		</Card>
	);
}

function describe(entry, order) {
	switch (entry.what) {
		case "placed":
			return "Placed online";
		case "released":
			return "Sent to the kitchen";
		case "changed":
			return "Changed";
		case "paid":
			return dotted("Paid", PAYMENT_METHOD_LABELS[entry.method]);
		case "refunded":
			return dotted("Refunded", PAYMENT_METHOD_LABELS[entry.method]);
		case "delayed":
			return `Delayed by ${entry.minutes} min`;
		case "undone":
			return `${statusLabel(order.type, entry.status)} undone`;
		case "rejected":
			return `Rejected: ${order.rejectReason}`;
		case "cancelled":
			return `Cancelled: ${order.cancelReason}`;
		default:
			return statusLabel(order.type, entry.what);
	}
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		timeline: { flexGrow: 1 },
		dot: { width: space.sm, height: space.sm, borderRadius: space.xs },
		what: { flex: 1 },
		indented: { marginLeft: space.lg },
	});
