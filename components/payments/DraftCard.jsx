import { ALLERGY_LOOK, UNCONFIRMED_LOOK } from "../../constants/orderLabels.js";
import { useTillPayment } from "../../hooks/useDrafts.js";
import { Chip } from "../ui/index.js";
import PaymentCard from "./PaymentCard.jsx";

const PAYMENT_LOOKS = {
	unknown: UNCONFIRMED_LOOK,
	notDone: { label: "Not recorded", tone: "danger" },
};

export default function DraftCard({ draft, onPress }) {
	const paymentLook = PAYMENT_LOOKS[useTillPayment(draft)?.state];

	return (
		<PaymentCard
			basket={draft}
			title={draft.label}
			customer={draft.customerName}
			amount={draft.total}
			accessibilityHint="Opens the draft"
			onPress={onPress}
		>
			{paymentLook && <Chip {...paymentLook} />}
			{draft.allergyNote && <Chip {...ALLERGY_LOOK} />}
		</PaymentCard>
	);
}
