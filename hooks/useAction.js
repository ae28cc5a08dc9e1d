import { useRef, useState } from "react";
import { showMessage } from "react-native-flash-message";
import { useErrorMessage } from "./useErrorMessage.js";

/**
 * Turns an async action into `[run, isRunning]` for a control. A failure shows as a toast, and
 * further taps do nothing until the action has ended.
 */
export function useAction(action) {
	const messageFor = useErrorMessage();
	const [isRunning, setIsRunning] = useState(false);
	// State alone would let through a second tap that lands before the next render.
	const hasStarted = useRef(false);

	async function run(...args) {
		if (hasStarted.current) return;
		hasStarted.current = true;
		setIsRunning(true);
		try {
			await action(...args);
		} catch (error) {
			showMessage({ type: "danger", message: messageFor(error) });
		} finally {
			hasStarted.current = false;
			setIsRunning(false);
		}
	}

	return [run, isRunning];
}
