import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { Button, Chip, Choices, Column, Dialog, Field, ListRow, TapGuard } from "../ui/index.js";
import NoPrinters from "./NoPrinters.jsx";
import {
	printerLook,
	PROGRESS_LOOKS,
	troubleCause,
	troublePrinter,
	troubleTitle,
} from "./wording.js";

/** The tickets that have not printed, to send one by one or all at once to any printer. */
export default function TroubleDialog({ troubles, onDismiss, onClose }) {
	const { reprintTroubles } = usePrinting();
	const setup = usePrintSetup();
	const { printers } = setup;
	const [chosenId, setChosenId] = useState(troublePrinter(troubles[0], setup)?.id);
	const chosen = printers.find(({ id }) => id === chosenId) ?? printers[0];
	const [reprint] = useAction((some) => reprintTroubles(some, chosen.id));
	const guard = useSlideGuard(troubles.map(({ id }) => id));
	const isSeveral = troubles.length > 1;

	const actions = (
		<>
			<Button label="Dismiss" onPress={onDismiss} style={styles.apart} />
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
		<Dialog title="Not printed" tone="danger" width={620} actions={actions} onClose={onClose}>
			{chosen ? (
				<PrinterChoices printers={printers} value={chosen.id} onChange={setChosenId} />
			) : (
				<NoPrinters />
			)}
			<Column>
				{troubles.map((trouble) => (
					<TroubleRow key={trouble.id} trouble={trouble} setup={setup}>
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

function TroubleRow({ trouble, setup, children }) {
	const advice = PRINT_STATUSES[trouble.job?.lastError]?.advice;

	return (
		<ListRow
			title={troubleTitle(trouble)}
			chip={<Chip {...PROGRESS_LOOKS[trouble.progress]} />}
			detail={[troubleCause(trouble, setup), advice].filter(Boolean).join(". ")}
		>
			{children}
		</ListRow>
	);
}

const styles = StyleSheet.create({
	apart: { marginRight: "auto" },
});
