import {
	troublePrinter,
	troubleStatus,
	troubleTitle,
} from "@passbell/domain/printing/troubleWords.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useAction } from "../../hooks/useAction.js";
import { usePrintFacts, usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { Button, Chip, Choices, Column, Dialog, Field, ListRow, TapGuard } from "../ui/index.js";
import LocalNetworkHint from "./LocalNetworkHint.jsx";
import NoPrinters from "./NoPrinters.jsx";
import { printerLook, PROGRESS_LOOKS } from "./wording.js";

/** The tickets that have not printed, to send one by one or all at once to any printer. */
export default function TroubleDialog() {
	const { troubles, isListOpen } = useStore(usePrinting().troubles);
	return isListOpen && troubles.length > 0 && <OpenDialog troubles={troubles} />;
}

function OpenDialog({ troubles }) {
	const printing = usePrinting();
	const { printers } = usePrintSetup();
	const [chosenId, setChosenId] = useState(
		() => troublePrinter(troubles[0], printing.facts.getState())?.id,
	);
	const chosen = printers.find(({ id }) => id === chosenId) ?? printers[0];
	const [reprint] = useAction((some) => printing.reprintTroubles(some, chosen.id));
	const guard = useSlideGuard(troubles.map(({ id }) => id));
	const isSeveral = troubles.length > 1;

	const actions = (
		<>
			<Button label="Dismiss" onPress={printing.troubles.dismissAll} style={styles.apart} />
			{chosen && (
				<Button
					primary
					icon="print"
					label={isSeveral ? "Reprint all" : "Reprint"}
					onPress={() => reprint(troubles)}
				/>
			)}
		</>
	);

	return (
		<Dialog
			title="Not printed"
			tone="danger"
			width={620}
			actions={actions}
			onClose={printing.troubles.closeList}
		>
			<LocalNetworkHint printers={printers} />
			{chosen ? (
				<PrinterChoices printers={printers} value={chosen.id} onChange={setChosenId} />
			) : (
				<NoPrinters />
			)}
			<Column>
				{troubles.map((trouble) => (
					<TroubleRow key={trouble.id} trouble={trouble}>
						{chosen && isSeveral && (
							<TapGuard among={guard} showing={trouble.id}>
								<Button
									label="Reprint"
									aria-label={`Reprint order ${trouble.orderNumber}`}
									onPress={() => reprint([trouble])}
								/>
							</TapGuard>
						)}
					</TroubleRow>
				))}
			</Column>
		</Dialog>
	);
}

function PrinterChoices({ printers, ...choicesProps }) {
	const options = printers.map((printer) => ({
		value: printer.id,
		label: printer.name,
		icon: printerLook(printer).icon,
	}));

	return (
		<Field label="Reprint on">
			<Choices label="Reprint on" options={options} {...choicesProps} />
		</Field>
	);
}

function TroubleRow({ trouble, children }) {
	const advice = usePrintFacts((facts) => troubleStatus(trouble, facts)?.advice);
	const copy = trouble.copiedTo && `A reprint has already been sent to ${trouble.copiedTo}`;

	return (
		<ListRow
			title={troubleTitle(trouble)}
			chip={<Chip {...PROGRESS_LOOKS[trouble.progress]} />}
			detail={[trouble.cause, copy, advice].filter(Boolean).join(". ")}
		>
			{children}
		</ListRow>
	);
}

const styles = StyleSheet.create({
	apart: { marginRight: "auto" },
});
