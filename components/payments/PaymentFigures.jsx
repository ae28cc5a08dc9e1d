import { sumOf } from "@passbell/domain/money.js";
import { StyleSheet } from "react-native";
import { useAwaitingCount } from "../../hooks/useOutstanding.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Figure, Row } from "../ui/index.js";

/** @param [props.outstanding] until it has loaded, no sum would be the whole truth */
export default function PaymentFigures({ drafts, outstanding }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const onDrafts = sumOf(drafts, "total");

	return (
		<Row gap="xl" wrap style={styles.figures}>
			<Figure label="Waiting" value={useAwaitingCount()} tone="brand" />
			{outstanding ? (
				<Figure label="To collect" value={money(onDrafts + outstanding.toCollect.amount)} />
			) : (
				<Figure label="On drafts; unpaid orders have not loaded" value={money(onDrafts)} />
			)}
			{outstanding?.toRefund.count > 0 && (
				<Figure label="To refund" value={money(outstanding.toRefund.amount)} tone="danger" />
			)}
		</Row>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		figures: { paddingHorizontal: space.lg, paddingVertical: space.sm },
	});
