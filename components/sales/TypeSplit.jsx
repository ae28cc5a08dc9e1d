import { ORDER_TYPES } from "@passbell/domain/orders/status.js";
import { percentagesOf } from "@passbell/domain/sales.js";
import { StyleSheet, View } from "react-native";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Card, Column, Row, Text } from "../ui/index.js";

const BAR_COLORS = { delivery: "brandFill", pickup: "info", dinein: "progress" };

export default function TypeSplit({ summary, style }) {
	const shares = percentagesOf(ORDER_TYPES.map((type) => summary.byType[type].gross));

	return (
		<Card caption="By order type" gap="xl" style={style}>
			{ORDER_TYPES.map((type, position) => (
				<TypeShare
					key={type}
					type={type}
					{...summary.byType[type]}
					share={`${shares[position]}%`}
				/>
			))}
		</Card>
	);
}

function TypeShare({ type, gross, count, share }) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const money = useMoney();
	const { label } = TYPE_LOOKS[type];
	const orders = counted(count, "order");

	return (
		<Column accessible aria-label={`${label}: ${money(gross)}, ${share}, ${orders}`} gap="xs">
			<Row spread wrap gap="xs">
				<Text size="md" weight="bold">
					{label}
				</Text>
				<Text size="md" weight="bold">
					{money(gross)}
				</Text>
			</Row>
			<View style={styles.track}>
				<View style={[styles.bar, { width: share, backgroundColor: colors[BAR_COLORS[type]] }]} />
			</View>
			<Text size="xs" tone="muted">
				{dotted(share, orders)}
			</Text>
		</Column>
	);
}

const createStyles = ({ radius, tints }) =>
	StyleSheet.create({
		track: { borderRadius: radius.sm, backgroundColor: tints.muted, overflow: "hidden" },
		bar: { height: 10, borderRadius: radius.sm },
	});
