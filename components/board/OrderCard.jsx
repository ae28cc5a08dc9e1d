import { answerCountdown } from "@passbell/domain/orders/answering.js";
import { punctuality } from "@passbell/domain/orders/promise.js";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { STATUS_LOOKS } from "../../constants/orderLabels.js";
import { useShownOrder } from "../../hooks/useBoard.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { useServerTime, useWorkspace } from "../../hooks/useWorkspace.js";
import { Tappable } from "../ui/index.js";
import CardChips from "./CardChips.jsx";
import CardFoot from "./CardFoot.jsx";
import { useDensity } from "./density.js";
import OrderSummary from "./OrderSummary.jsx";
import Pulse from "./Pulse.jsx";

function OrderCard({ orderId, width }) {
	const { colors } = useTheme();
	const density = useDensity(width);
	const styles = useStyles(createStyles);
	const { board } = useWorkspace();
	const order = useShownOrder(orderId);
	const isLate = useServerTime((now) => order && punctuality(order, now) === "late");
	const isRunningOut = useServerTime((now) => order && answerCountdown(order, now) !== null);
	const isHighlighted = useStore(board, ({ highlight }) => highlight?.orderId === orderId);
	if (!order) return null;

	// Any touch shows that the card was found. It is left for the card's buttons to answer.
	function handleTouch() {
		if (isHighlighted) board.clearHighlight();
		return false;
	}

	const open = () => board.openOrder(orderId);
	const { padding, gap } = density;
	const isNew = order.status === "new";
	const outline = [
		isNew && styles.amber,
		(isRunningOut || isLate) && styles.late,
		isHighlighted && styles.highlighted,
	];

	return (
		<View onStartShouldSetResponderCapture={handleTouch}>
			{isNew && <Pulse />}
			<View style={[styles.card, outline]}>
				<View style={[styles.bar, { backgroundColor: colors[STATUS_LOOKS[order.status].tone] }]} />
				<Tappable
					accessibilityHint="Opens the order"
					aria-selected={isHighlighted}
					onPress={open}
					style={{ paddingHorizontal: padding, paddingVertical: gap, gap }}
				>
					<OrderSummary order={order} density={density} />
					<CardChips order={order} width={width - 2 * padding} />
				</Tappable>
				<CardFoot order={order} density={density} onOpen={open} />
			</View>
		</View>
	);
}

export default memo(OrderCard);

const createStyles = ({ colors, radius }) =>
	StyleSheet.create({
		card: {
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.line,
			backgroundColor: colors.card,
			overflow: "hidden",
		},
		amber: { borderColor: colors.brand },
		late: { borderColor: colors.danger },
		// The border grows outwards, so that nothing moves when a touch ends the highlight.
		highlighted: {
			margin: -2,
			borderWidth: 3,
			borderColor: colors.text,
			backgroundColor: colors.raised,
		},
		bar: { height: 3 },
	});
