import { itemCount } from "@passbell/domain/orders/board.js";
import { StyleSheet, View } from "react-native";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { counted, dotted } from "../../constants/wording.js";
import { useTillPayment } from "../../hooks/useDrafts.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Card, Chip, Column, Icon, Row, Tappable, Text } from "../ui/index.js";
import DraftAge from "./DraftAge.jsx";

const DISHES_NAMED = 5;

const PAYMENT_LOOKS = {
	unknown: { label: "Not confirmed", tone: "brand" },
	notDone: { label: "Not recorded", tone: "danger" },
};

export default function DraftCard({ draft, onPress }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const paymentLook = PAYMENT_LOOKS[useTillPayment(draft)?.state];
	const type = TYPE_LOOKS[draft.type];
	const dishes = draft.items.slice(0, DISHES_NAMED).map(({ qty, name }) => `${qty}× ${name}`);

	return (
		<Tappable accessibilityHint="Opens the draft" onPress={onPress}>
			<Card style={styles.card}>
				<View style={styles.bar} />
				<Column style={styles.content}>
					<Row spread>
						<Text size="xl" weight="bold" numberOfLines={1}>
							{draft.label}
						</Text>
						<DraftAge draft={draft} />
					</Row>
					<Row gap="xs">
						<Icon name={type.icon} size="sm" tone="muted" />
						<Text numberOfLines={1}>{dotted(type.label, counted(itemCount(draft), "item"))}</Text>
					</Row>
					<Text tone="muted" numberOfLines={1}>
						{dishes.join(", ")}
					</Text>
				</Column>
				<Row wrap style={styles.foot}>
					<Text size="xl" weight="bold" style={styles.total}>
						{money(draft.total)}
					</Text>
					{paymentLook && <Chip {...paymentLook} />}
					{draft.allergyNote && <Chip label="Allergy" icon="warning" tone="danger" />}
					<Icon name="chevron-forward" tone="muted" />
				</Row>
			</Card>
		</Tappable>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		card: { padding: 0, gap: 0, overflow: "hidden" },
		bar: { height: 3, backgroundColor: colors.brand },
		content: { paddingHorizontal: space.lg, paddingVertical: space.md },
		foot: {
			paddingHorizontal: space.lg,
			paddingVertical: space.md,
			borderTopWidth: 1,
			borderColor: colors.line,
		},
		total: { flexGrow: 1 },
	});
