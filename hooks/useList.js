import { useQuery } from "@tanstack/react-query";
import { useWorkspace } from "./useWorkspace.js";

/** `useQuery` for a List of services/serverLists.js. */
export function useList(list, options) {
	return useQuery({ ...list.query, ...options }, useWorkspace().lists.client);
}
