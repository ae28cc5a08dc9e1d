import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { usePrinting } from "../../hooks/usePrinting.js";
import { createTestPrintStore } from "../../stores/printing/testPrintStore.js";
import { Button } from "../ui/index.js";
import TestPrintDialog from "./TestPrintDialog.jsx";

export default function TestPrintButton({ printer }) {
	const { setup, driver } = usePrinting();
	const [testPrint, setTestPrint] = useState(null);

	const [start, isStarting] = useAction(() => {
		const started = createTestPrintStore({ printerId: printer.id, setup, driver });
		setTestPrint(started);
		return started.start();
	});

	function close() {
		testPrint.stop();
		setTestPrint(null);
	}

	return (
		<>
			<Button
				label="Test print"
				aria-label={`Test print on ${printer.name}`}
				tone={printer.columns ? "text" : "brand"}
				busy={isStarting}
				onPress={start}
			/>
			{testPrint && <TestPrintDialog printer={printer} testPrint={testPrint} onClose={close} />}
		</>
	);
}
