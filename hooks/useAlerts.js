import { useStore } from "zustand";
import { useTablet } from "./useTablet.js";

export function useAlertSetup(select) {
	return useStore(useTablet().alerts.setup, select);
}
