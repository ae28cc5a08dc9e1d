import { useIsFocused } from "@react-navigation/native";
import { useList } from "./useList.js";
import { useIsOffline } from "./useWorkspace.js";

/** A list of stores/salesLists.js, kept up to date for as long as the screen is in view. */
export function useSales(list) {
	const { data, error, refetch } = useList(list, { subscribed: useIsFocused() });
	const isStale = useIsOffline() || error !== null;
	return { ...data, error, isStale, refresh: () => refetch() };
}
