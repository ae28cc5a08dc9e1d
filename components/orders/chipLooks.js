// A look is a Chip's props. A card needs them as data, to fit its chips into one row.
import { minutesFromPromise, punctuality } from "@passbell/domain/orders/promise.js";
import { lostProgress } from "@passbell/domain/orders/setbacks.js";
import { isPromised } from "@passbell/domain/orders/status.js";
import { formatElapsed, MINUTE } from "@passbell/domain/time.js";
import { useStore } from "zustand";
import { statusLabel } from "../../constants/orderLabels.js";
import { useMoney, useServerTime, useWorkspace } from "../../hooks/useWorkspace.js";

/** Money to collect or to give back, or null. */
export function useDueLook(order) {
	const money = useMoney();
	const { amountDue, total } = order;

	if (amountDue > 0) {
		// Without its amount, staff would collect the total at the card's foot.
		const shortLabel = amountDue === total ? "Collect" : undefined;
		// Nobody has to ask for it until the food is ready.
		const tone = order.status === "new" || isPromised(order) ? "muted" : "brand";
		return { label: `Collect ${money(amountDue)}`, shortLabel, tone };
	}
	if (amountDue < 0) return { label: "Refund due", icon: "return-up-back", tone: "danger" };
	return null;
}

/** Null until the promised time is near or past. */
export function usePromiseLook(order) {
	const timing = useServerTime((now) => punctuality(order, now));
	const minutes = useServerTime((now) =>
		timing === "onTime" ? 0 : minutesFromPromise(order, now),
	);
	const gap = formatElapsed(minutes * MINUTE);

	if (timing === "late") return { label: `${gap} late`, icon: "alarm", tone: "danger" };
	if (timing === "dueSoon") return { label: `Due in ${gap}`, icon: "alarm", tone: "brand" };
	return null;
}

/** How far an order had come before the server went back to older data. */
export function useSetbackLooks(order) {
	const progress = useStore(useWorkspace().rewind, ({ setBack }) => setBack.get(order.id));
	if (!progress) return [];

	const { status, isPaid, isRefunded, isChanged } = lostProgress(order, progress);
	const labels = [
		status && `Was ${statusLabel(order.type, status)}`,
		isPaid && "Was paid",
		isRefunded && "Was refunded",
		isChanged && "A change was lost",
	];
	return labels.filter(Boolean).map((label) => ({ label, tone: "danger" }));
}
