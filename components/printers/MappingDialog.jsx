import { printersServing } from "@passbell/domain/printing/mappings.js";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { usePrinting, usePrintSetup } from "../../hooks/usePrinting.js";
import { useOrders } from "../../hooks/useWorkspace.js";
import { Button, Column, Dialog, SwitchRow, Text } from "../ui/index.js";
import { printerLook } from "./wording.js";

export default function MappingDialog({ station, onClose }) {
	const { setup } = usePrinting();
	const saved = usePrintSetup();
	// A mapping starts at the server's time. By a fast clock, it would skip tickets until then.
	const knowsServerTime = useOrders(({ source }) => source === "server");
	const [chosenIds, setChosenIds] = useState(printersServing(station, saved).map(({ id }) => id));
	const [save, isSaving] = useAction(async () => {
		await setup.map(station, chosenIds);
		onClose();
	});

	function choose(id, isChosen) {
		setChosenIds(isChosen ? [...chosenIds, id] : chosenIds.filter((other) => other !== id));
	}

	const actions = (
		<>
			<Button label="Go back" onPress={onClose} />
			<Button primary label="Save" busy={isSaving} disabled={!knowsServerTime} onPress={save} />
		</>
	);

	return (
		<Dialog
			title={`Printer ID “${station}”`}
			width={620}
			actions={actions}
			warning={!knowsServerTime && "You can save this once the tablet has reached the server."}
			onClose={onClose}
		>
			<Text tone="muted">
				Choose where its tickets print. If other tablets have a printer for it too, only one tablet
				prints each ticket.
			</Text>
			<Column>
				{saved.printers.map((printer) => (
					<SwitchRow
						key={printer.id}
						{...printerLook(printer)}
						value={chosenIds.includes(printer.id)}
						onChange={(isChosen) => choose(printer.id, isChosen)}
					/>
				))}
			</Column>
		</Dialog>
	);
}
