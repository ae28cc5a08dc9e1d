import { useIsFocused } from "@react-navigation/native";
import { useList } from "./useList.js";
import { useWorkspace } from "./useWorkspace.js";

/** One range's sales, kept up to date for as long as the screen is in view. */
export function useSales(range) {
	const list = useWorkspace().salesByRange[range];
	const { data, error, refetch } = useList(list, { subscribed: useIsFocused() });
	return { ...data, error, refresh: () => refetch() };
}
