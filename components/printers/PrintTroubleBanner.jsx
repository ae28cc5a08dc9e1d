import { useState } from "react";
import { useStore } from "zustand";
import { dotted } from "../../constants/wording.js";
import { usePrinting, usePrintSetup, usePrintTroubles } from "../../hooks/usePrinting.js";
import { Banner, Button } from "../ui/index.js";
import TroubleDialog from "./TroubleDialog.jsx";
import { troubleCause, troubleTitle } from "./wording.js";

/** One banner for all the tickets that have not printed. */
export default function PrintTroubleBanner() {
	const { error } = useStore(usePrinting().records);
	const [troubles, dismissAll] = usePrintTroubles();

	if (error) {
		return <Banner tone="danger" icon="print" message={`Tickets can’t print. ${error.message}`} />;
	}
	return troubles.length > 0 && <Troubles troubles={troubles} onDismiss={dismissAll} />;
}

// Its own component, so that the dialog closes with the last trouble and stays shut at the next.
function Troubles({ troubles, onDismiss }) {
	const setup = usePrintSetup();
	const [isOpen, setIsOpen] = useState(false);
	const isRetrying = troubles.every(({ progress }) => progress === "retrying");
	const subject = troubles.length === 1 ? troubleTitle(troubles[0]) : `${troubles.length} tickets`;
	const causes = new Set(troubles.map((trouble) => troubleCause(trouble, setup)));

	return (
		<>
			<Banner
				icon="print"
				tone={isRetrying ? "brand" : "danger"}
				numberOfLines={2}
				message={dotted(`${subject} not printed`, ...causes, isRetrying && "Retrying")}
			>
				<Button label="Reprint" onPress={() => setIsOpen(true)} />
			</Banner>
			{isOpen && (
				<TroubleDialog troubles={troubles} onDismiss={onDismiss} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
}
