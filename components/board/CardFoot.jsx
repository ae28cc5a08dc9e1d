import { itemCount } from "@passbell/domain/orders/board.js";
import { StyleSheet, View } from "react-native";
import { counted } from "../../constants/wording.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { NextStepButton } from "../orders/index.js";
import { Tappable, Text } from "../ui/index.js";

/** The size of the order, beside the button for its next step. */
export default function CardFoot({ order, density, onOpen }) {
	const styles = useStyles(createStyles);
	const money = useMoney();

	return (
		<View style={styles.foot}>
			<Tappable
				accessibilityHint="Opens the order"
				onPress={onOpen}
				style={[styles.size, { paddingHorizontal: density.padding, paddingVertical: density.gap }]}
			>
				<Text size={density.fact} tone="muted">
					{counted(itemCount(order), "item")}
				</Text>
				<Text tight size={density.fact}>
					{money(order.total)}
				</Text>
			</Tappable>
			<NextStepButton order={order} short={density.isCompact} style={styles.nextStep} />
		</View>
	);
}

const createStyles = ({ colors, scaled, space }) =>
	StyleSheet.create({
		foot: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.line },
		size: { flexShrink: 1, minWidth: "40%", justifyContent: "center" },
		nextStep: {
			flex: 1,
			minWidth: scaled(84),
			paddingHorizontal: space.xs,
			borderRadius: 0,
			borderWidth: 0,
		},
	});
