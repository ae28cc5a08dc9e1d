import { useEffect, useEffectEvent, useRef } from "react";
import { useStore } from "zustand";
import { useTablet } from "./useTablet.js";
import { useWorkspace } from "./useWorkspace.js";

const TIME_TO_LAY_OUT = 100;

/** Props for a lane's FlatList that bring the highlighted order into view, if the lane holds it. */
export function useScrollToHighlight(ids, onReveal) {
	const { clock } = useTablet().device;
	const list = useRef(null);
	const wasOutOfReach = useRef(false);
	const highlight = useStore(useWorkspace().board, (board) =>
		ids.includes(board.highlight?.orderId) ? board.highlight : null,
	);

	const scrollToCard = useEffectEvent(() => {
		wasOutOfReach.current = false;
		onReveal();
		list.current.scrollToItem({ item: highlight?.orderId, viewPosition: 0.3 });
	});

	useEffect(() => {
		if (!highlight) return undefined;
		const stop = clock.every(TIME_TO_LAY_OUT, () => {
			scrollToCard();
			if (!wasOutOfReach.current) stop();
		});
		return stop;
	}, [highlight, clock]);

	// A virtualised list can reach only the cards that it has measured, so get near and try again.
	function onScrollToIndexFailed({ index, averageItemLength }) {
		wasOutOfReach.current = true;
		list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
	}

	return { ref: list, onScrollToIndexFailed };
}
