import { isPartReady } from "@passbell/domain/changes/partReady.js";
import { hasNote } from "@passbell/domain/orders/board.js";
import { isHandedOver } from "@passbell/domain/orders/status.js";
import { ALLERGY_LOOK, UNCONFIRMED_LOOK } from "../../constants/orderLabels.js";
import { useChangeNotice } from "../../hooks/useChanges.js";
import { useTheme } from "../../hooks/useTheme.js";
import { useIsUnconfirmed } from "../../hooks/useWrites.js";
import { useDueLook, useSetbackLooks } from "../orders/index.js";
import { useTicketLook } from "../printers/index.js";
import { Chip, Row } from "../ui/index.js";
import { fittedInRow } from "./chipRow.js";

/** One row for what needs a person, the most pressing first. Good news gets no chip. */
export default function CardChips({ order, width }) {
	const { textScale } = useTheme();
	const isUnconfirmed = useIsUnconfirmed(order.id);
	const changeNotice = useChangeNotice(order.id);
	const setbacks = useSetbackLooks(order);
	const ticket = useTicketLook(order);
	const due = useDueLook(order);
	const chips = [
		order.allergyNote && { ...ALLERGY_LOOK, loud: true },
		...setbacks,
		isPartReady(order) && { label: "Part ready", icon: "add", tone: "brand" },
		changeNotice && { label: "Changed", icon: "create", tone: "brand" },
		isUnconfirmed && UNCONFIRMED_LOOK,
		!ticket?.isGoodNews && ticket,
		due,
		hasNote(order) && !isHandedOver(order) && { label: "Note", icon: "chatbubble", tone: "text" },
	].filter(Boolean);
	if (chips.length === 0) return null;

	return (
		<Row gap="xs" wrap>
			{fittedInRow(chips, width / textScale).map((chip) => (
				<Chip key={chip.label} {...chip} />
			))}
		</Row>
	);
}
