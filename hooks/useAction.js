import { useRef, useState } from "react";
import { useErrorMessage } from "./useErrorMessage.js";
import { useToast } from "./useToast.js";

/**
 * Turns an async action into `[run, isRunning]` for a control. A failure shows as a toast, and
 * further taps do nothing until the action has ended.
 */
export function useAction(action) {
	const messageFor = useErrorMessage();
	const toast = useToast();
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
			// The notice strip has been following a write that got no reply, and now says this.
			if (error.code !== "withdrawn") toast("danger", messageFor(error));
		} finally {
			hasStarted.current = false;
			setIsRunning(false);
		}
	}

	return [run, isRunning];
}
