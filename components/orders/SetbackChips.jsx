import { lostProgress } from "@passbell/domain/orders/setbacks.js";
import { useStore } from "zustand";
import { statusLabel } from "../../constants/orderLabels.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";

/** How far an order had come before the server went back to older data. */
export default function SetbackChips({ order }) {
	const progress = useStore(useWorkspace().rewind, ({ setBack }) => setBack.get(order.id));
	if (!progress) return null;

	const { status, isPaid, isRefunded, isChanged } = lostProgress(order, progress);
	return (
		<>
			{status && <Chip label={`Was ${statusLabel(order.type, status)}`} tone="danger" />}
			{isPaid && <Chip label="Was paid" tone="danger" />}
			{isRefunded && <Chip label="Was refunded" tone="danger" />}
			{isChanged && <Chip label="A change was lost" tone="danger" />}
		</>
	);
}
