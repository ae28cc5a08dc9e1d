import { hasAdminRights } from "@passbell/domain/roles.js";
import { createContext, use } from "react";
import { useStore } from "zustand";

export const TabletContext = createContext(null);

/** The device parts, and the stores that outlast a login. */
export function useTablet() {
	return use(TabletContext);
}

export function useSession(select) {
	return useStore(useTablet().session, select);
}

export function useHasAdminRights() {
	return useSession((session) => hasAdminRights(session.role));
}
