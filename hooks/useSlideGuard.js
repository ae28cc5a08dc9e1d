import { gapBetween } from "@passbell/domain/time.js";
import { createContext, use, useCallback, useLayoutEffect, useRef } from "react";
import { useTablet } from "./useTablet.js";

const STEADY_FOR = 500;

export const TapGuardContext = createContext(() => true);

/** `takesTap()`, which asks every `TapGuard` around the caller. */
export function useTakesTap() {
	return use(TapGuardContext);
}

/**
 * Keeps a repeated tap from landing on something that has just taken another thing's place.
 * Give it the keys of what is on screen, in order, and hand the result to each one's `TapGuard`.
 * It refuses a key that took over a place, until half a second passes without a tap on it.
 */
export function useSlideGuard(keys) {
	const { clock } = useTablet().device;
	const lastKeys = useRef(keys);
	const slide = useRef({ keys: [], at: 0 });

	const isSteady = useCallback(
		() => gapBetween(slide.current.at, clock.now()) >= STEADY_FOR,
		[clock],
	);

	useLayoutEffect(() => {
		const before = lastKeys.current;
		lastKeys.current = keys;
		const slid = keys.filter((key, place) => place < before.length && before[place] !== key);
		if (slid.length === 0) return;
		const stillSettling = isSteady() ? [] : slide.current.keys;
		slide.current = { keys: [...new Set([...stillSettling, ...slid])], at: clock.now() };
	}, [keys, clock, isSteady]);

	return useCallback(
		(key) => {
			if (isSteady() || !slide.current.keys.includes(key)) return true;
			slide.current.at = clock.now();
			return false;
		},
		[clock, isSteady],
	);
}
