import { canPrintWith, PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { showMessage } from "react-native-flash-message";
import { useAction } from "../../hooks/useAction.js";
import { usePrinting } from "../../hooks/usePrinting.js";
import { Button } from "../ui/index.js";

export default function TestPrintButton({ printer }) {
	const { driver } = usePrinting();
	const [testPrint, isPrinting] = useAction(async () => {
		const status = await driver.testPrint(printer);
		const { label, advice } = PRINT_STATUSES[status];
		showMessage(
			canPrintWith(status)
				? { type: "success", message: `Test page sent to ${printer.name}` }
				: { type: "danger", message: `${label}. ${advice}` },
		);
	});

	return (
		<Button
			label="Test print"
			aria-label={`Test print on ${printer.name}`}
			busy={isPrinting}
			onPress={testPrint}
		/>
	);
}
