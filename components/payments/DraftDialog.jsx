import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import { useDraftPayment } from "../../hooks/useDrafts.js";
import { useHasAdminRights } from "../../hooks/useTablet.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { useCanWrite, useOnWriteDone } from "../../hooks/useWrites.js";
import { Basket, CustomerPanel, PaymentMethodSelect } from "../orders/index.js";
import { Button, Card, Chip, Column, Dialog, Figure } from "../ui/index.js";
import AgeChip from "./AgeChip.jsx";
import VoidDraftButton from "./VoidDraftButton.jsx";

/** Stays open when its draft is closed elsewhere, since staff may be about to take the money. */
export default function DraftDialog({ draft, onClose }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const canWrite = useCanWrite(draft.id);
	const hasAdminRights = useHasAdminRights();
	const [method, setMethod] = useState(null);
	const { markPaid, isPaying, isClosed, error, warning } = useDraftPayment(draft);
	const isLocked = !canWrite || isClosed;
	useOnWriteDone(draft.id, onClose);

	const actions = (
		<>
			{hasAdminRights && <VoidDraftButton draft={draft} isClosed={isClosed} disabled={isLocked} />}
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
			<AgeChip since={draft.createdAt} />
		</>
	);

	return (
		<Dialog
			title={draft.label}
			chips={chips}
			width={820}
			actions={actions}
			error={error}
			warning={warning}
			locked={isPaying}
			onClose={onClose}
		>
			<View style={styles.parts}>
				<Column gap="md" style={styles.payment}>
					<Card raised gap="md">
						<Figure label="To collect" value={money(draft.total)} />
						<PaymentMethodSelect value={method} onChange={setMethod} />
					</Card>
					<CustomerPanel basket={draft} />
				</Column>
				<Column style={styles.basket}>
					<Basket basket={draft} />
				</Column>
			</View>
		</Dialog>
	);
}

const createStyles = ({ scaled, space }) =>
	StyleSheet.create({
		// The payment stands to the right of the items or, with no room there, above them.
		parts: { flexDirection: "row-reverse", flexWrap: "wrap", gap: space.xxl },
		payment: { flexGrow: 1, flexBasis: scaled(240) },
		basket: { flexGrow: 3, flexBasis: scaled(340) },
	});
