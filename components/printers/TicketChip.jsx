import { backupUsedFor, worstPrintout } from "@passbell/domain/printing/progress.js";
import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { useShallow } from "zustand/react/shallow";
import { usePrintFacts } from "../../hooks/usePrinting.js";
import { Chip } from "../ui/index.js";
import { PROGRESS_LOOKS } from "./wording.js";

const AWAITING_KITCHEN = ["new", "accepted"];

export default function TicketChip({ order }) {
	const look = useTicketLook(order);
	return look && <Chip {...look} />;
}

/** What there is to say of an order's tickets, as a Chip's props, or null. */
export function useTicketLook(order) {
	const look = usePrintFacts(useShallow((facts) => lookOf(order, facts)));
	return look && { ...look, icon: "print" };
}

function lookOf(order, facts) {
	const printout = worstPrintout(order, facts);
	if (!printout) return null;
	const { progress, job } = printout;
	const look = PROGRESS_LOOKS[progress];
	if (progress === "retrying") return { ...look, label: PRINT_STATUSES[job.lastError].label };
	if (progress !== "printed") return look;
	// Once the kitchen has started on an order, that its ticket printed is no news.
	if (!AWAITING_KITCHEN.includes(order.status)) return null;
	const backup = backupUsedFor(order);
	return backup ? { label: `Printed on ${backup}`, tone: "brand" } : look;
}
