import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { usePrinting } from "../../hooks/usePrinting.js";
import { useToast } from "../../hooks/useToast.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useTenant } from "../../hooks/useWorkspace.js";
import { PrinterFault } from "../../services/printing/PrinterFault.js";
import { PrinterChoice } from "../printers/index.js";
import { Dialog } from "../ui/index.js";
import { dayReportDocument } from "./paper.js";

/** Someone is waiting for this paper, so a failure is told at once and not retried. */
export default function PrintReportDialog({ report, updatedAt, isStale, onClose }) {
	const { driver, setup } = usePrinting();
	const tenant = useTenant();
	const when = useWhen();
	const toast = useToast();
	const [chosenId, setChosenId] = useState(null);
	const [fault, setFault] = useState(null);
	const close = useWhileMounted(onClose);
	const showFault = useWhileMounted(setFault, (words) => toast("danger", words));

	const [printOn, isPrinting] = useAction(async (printer) => {
		setChosenId(printer.id);
		setFault(null);
		try {
			await driver.print(printer, async () => dayReportDocument({ report, updatedAt, tenant }));
		} catch (error) {
			if (!(error instanceof PrinterFault)) throw error;
			const { label, advice } = PRINT_STATUSES[error.status];
			return showFault(`Day report not printed on ${printer.name}. ${label}. ${advice}`);
		}
		// A cheap printer never says whether the paper came out.
		const outcome = setup.findPrinter(printer.id)?.confirmsTickets ? "printed on" : "sent to";
		toast("success", `Day report ${outcome} ${printer.name}`);
		close();
	});

	return (
		<Dialog
			title="Print day report"
			error={fault}
			warning={isStale && `These figures have not been updated since ${when(updatedAt)}.`}
			onClose={onClose}
		>
			<PrinterChoice busyId={isPrinting ? chosenId : null} onPrint={printOn} />
		</Dialog>
	);
}
