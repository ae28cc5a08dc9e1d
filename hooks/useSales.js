import { useFocusEffect } from "@react-navigation/native";
import { useStore } from "zustand";
import { useWorkspace } from "./useWorkspace.js";

/** One range's sales, kept up to date for as long as the screen is in view. */
export function useSales(range) {
	const sales = useWorkspace().salesByRange[range];
	useFocusEffect(sales.follow);
	return { ...useStore(sales), refresh: sales.refresh };
}
