import { StyleSheet } from "react-native";
import { useRingingOutOfSight } from "../../hooks/useOutOfSight.js";
import { useStyles } from "../../hooks/useTheme.js";
import AlertText from "./AlertText.jsx";
import Tappable from "./Tappable.jsx";

/** Names an order that rings while its card is out of sight. Put it where it moves no control. */
export default function RingingOrder({ isBoardShown = false, onPress, style }) {
	const styles = useStyles(createStyles);
	const { order, count } = useRingingOutOfSight(isBoardShown);
	if (!order) return null;

	const others = count - 1;
	return (
		<Tappable
			aria-label={`Show new order ${order.number}${others > 0 ? `, and ${others} more` : ""}`}
			onPress={() => onPress(order.id)}
			style={[styles.button, style]}
		>
			<AlertText
				spokenAs={`New order ${order.number}`}
				weight="bold"
				tone="onBrand"
				numberOfLines={1}
			>
				New #{order.number}
				{others > 0 && ` +${others}`}
			</AlertText>
		</Tappable>
	);
}

const createStyles = ({ colors, radius, space, touch }) =>
	StyleSheet.create({
		button: {
			flexShrink: 1,
			minHeight: touch,
			justifyContent: "center",
			paddingHorizontal: space.md,
			borderRadius: radius.xl,
			backgroundColor: colors.brandFill,
		},
	});
