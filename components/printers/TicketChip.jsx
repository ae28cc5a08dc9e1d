import { worstPrintout } from "@passbell/domain/printing/progress.js";
import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { useShallow } from "zustand/react/shallow";
import { usePrintingTablet } from "../../hooks/usePrinting.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";
import { PROGRESS_LOOKS } from "./wording.js";

const AWAITING_KITCHEN = ["new", "accepted"];

export default function TicketChip({ order }) {
	const tablet = usePrintingTablet();
	const look = useServerTime(useShallow((now) => lookOf(order, tablet, now)));
	return look && <Chip icon="print" {...look} />;
}

function lookOf(order, tablet, now) {
	const printout = worstPrintout(order, tablet, now);
	if (!printout) return null;
	const { progress, job } = printout;
	// Once the kitchen has started on an order, that its ticket printed is no news.
	if (progress === "printed" && !AWAITING_KITCHEN.includes(order.status)) return null;
	const look = PROGRESS_LOOKS[progress];
	return progress === "retrying" ? { ...look, label: PRINT_STATUSES[job.lastError].label } : look;
}
