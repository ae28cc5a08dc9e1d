import { useState } from "react";

/**
 * For a list that sorts itself. While it is touched, or scrolled away from its top, new `rows` take
 * the places of the old, and any further ones go last.
 * @returns the rows to draw, and the props that let the list tell of touches and scrolling
 */
export function useSteadyOrder(rows, keyOf) {
	const [isTouched, setIsTouched] = useState(false);
	const [isScrolled, setIsScrolled] = useState(false);
	const [drawn, setDrawn] = useState({ from: rows, rows });

	if (rows !== drawn.from) {
		const isHeld = isTouched || isScrolled;
		setDrawn({ from: rows, rows: isHeld ? inOrderOf(drawn.rows, rows, keyOf) : rows });
	}

	const listProps = {
		onTouchStart: () => setIsTouched(true),
		onTouchEnd: () => setIsTouched(false),
		onTouchCancel: () => setIsTouched(false),
		onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
	};
	return [drawn.rows, listProps];
}

function inOrderOf(earlier, rows, keyOf) {
	const places = new Map(earlier.map((row, place) => [keyOf(row), place]));
	const placeOf = (row) => places.get(keyOf(row)) ?? places.size;
	return [...rows].sort((a, b) => placeOf(a) - placeOf(b));
}
