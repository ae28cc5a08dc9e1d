import { useCallback } from "react";
import { TapGuardContext, useSlideGuard, useTakesTap } from "../../hooks/useSlideGuard.js";

/**
 * Every `Tappable` inside ignores a stray repeat of the last tap when `showing` has just changed.
 * @param props.among for one of several, such as a list's row: their `useSlideGuard`, in which
 *   `showing` is this one's key
 */
export default function TapGuard({ showing, among, children }) {
	const outerTakesTap = useTakesTap();
	const alone = useSlideGuard([showing]);
	const guard = among ?? alone;
	const takesTap = useCallback(
		() => outerTakesTap() && guard(showing),
		[outerTakesTap, guard, showing],
	);

	return <TapGuardContext value={takesTap}>{children}</TapGuardContext>;
}
