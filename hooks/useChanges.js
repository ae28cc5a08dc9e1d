import { useStore } from "zustand";
import { changeWords } from "../constants/changeWords.js";
import { useMoney, useTimezone, useWorkspace } from "./useWorkspace.js";

/** A function that gives a change's phrases. */
export function useChangeWords() {
	const timezone = useTimezone();
	const money = useMoney();
	return (change) => changeWords(change, { timezone, money });
}

/** The notice of what the storefront has changed in this order, until someone has seen it. */
export function useChangeNotice(orderId) {
	return useStore(useWorkspace().notices, ({ notices }) =>
		notices.find((notice) => notice.kind === "changed" && notice.orderId === orderId),
	);
}
