import { useStore } from "zustand";
import { dotted } from "../../constants/wording.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Banner, Button, Chip } from "../ui/index.js";

/** Tells the kitchen to stop on an order cancelled elsewhere, one order at a time. */
export default function CancellationBanner() {
	const { cancellations } = useWorkspace();
	const notices = useStore(cancellations, (state) => state.notices);
	const allowsTapOn = useSlideGuard(notices.map((notice) => notice.orderId));
	if (notices.length === 0) return null;

	const { orderId, number, reason, refundDue } = notices[0];
	return (
		<Banner
			tone="danger"
			icon="close-circle"
			numberOfLines={2}
			message={dotted(`Order #${number} was cancelled`, reason)}
		>
			{refundDue && <Chip label="Refund due" tone="text" />}
			{notices.length > 1 && <Chip label={`${notices.length - 1} more`} tone="text" />}
			<Button
				label="Got it"
				aria-label={`Got it, order ${number} is cancelled`}
				onPress={() => allowsTapOn(orderId) && cancellations.acknowledge(orderId)}
			/>
		</Banner>
	);
}
