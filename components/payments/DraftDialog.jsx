import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { useDraftPayment } from "../../hooks/useDrafts.js";
import { useHasAdminRights } from "../../hooks/useTablet.js";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { useIsOffline, useMoney } from "../../hooks/useWorkspace.js";
import { Basket, PaymentMethodSelect } from "../orders/index.js";
import { Button, Card, Chip, Column, Dialog, Figure, FormError, Text } from "../ui/index.js";
import DraftAge from "./DraftAge.jsx";
import VoidDraftButton from "./VoidDraftButton.jsx";

/** Stays open when its draft is settled elsewhere, since staff may be about to take the money. */
export default function DraftDialog({ draft, onClose }) {
	const styles = useStyles(createStyles);
	const isSideBySide = useHasRoom(680);
	const money = useMoney();
	const isOffline = useIsOffline();
	const hasAdminRights = useHasAdminRights();
	const [method, setMethod] = useState(null);
	const { markPaid, isPaying, isSettled, problem } = useDraftPayment(draft, onClose);
	const isLocked = isOffline || isSettled || isPaying;

	const actions = (
		<>
			{hasAdminRights && <VoidDraftButton draft={draft} disabled={isLocked} onVoided={onClose} />}
			<Button
				primary
				icon="checkmark"
				label="Mark paid"
				busy={isPaying}
				disabled={isLocked || !method}
				onPress={() => markPaid(method)}
			/>
		</>
	);
	const chips = (
		<>
			<Chip {...TYPE_LOOKS[draft.type]} />
			<DraftAge draft={draft} />
		</>
	);

	return (
		<Dialog title={draft.label} chips={chips} width={820} actions={actions} onClose={onClose}>
			<FormError message={problem} />
			<View style={[styles.parts, isSideBySide && styles.sideBySide]}>
				<Column gap="md" style={isSideBySide && styles.aside}>
					<Card raised gap="md">
						<Figure label="To pay" value={money(draft.total)} />
						<PaymentMethodSelect value={method} onChange={setMethod} />
					</Card>
					{draft.address && (
						<Card raised gap="xs" caption="Deliver to">
							<Text selectable>{draft.address}</Text>
						</Card>
					)}
				</Column>
				<Column grow={isSideBySide}>
					<Basket basket={draft} />
				</Column>
			</View>
		</Dialog>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		parts: { gap: space.xxl },
		sideBySide: { flexDirection: "row-reverse" },
		aside: { width: "36%" },
	});
