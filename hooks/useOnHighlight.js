import { useEffect, useEffectEvent } from "react";
import { useWorkspace } from "./useWorkspace.js";

/** Calls back each time that a tapped notification asks for an order's card to be shown. */
export function useOnHighlight(onHighlight) {
	const board = useWorkspace()?.board;
	const handleHighlight = useEffectEvent(onHighlight);

	useEffect(
		() =>
			board?.subscribe(({ highlight }, before) => {
				if (highlight && highlight !== before.highlight) handleHighlight();
			}),
		[board],
	);
}
