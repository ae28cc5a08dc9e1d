import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { useList } from "./useList.js";
import { useWorkspace } from "./useWorkspace.js";

// With these a form warns of no closing, and asks for am or pm.
const UNKNOWN_HOURS = { days: ALWAYS_OPEN, specialDays: [] };

export function useHours() {
	return useList(useWorkspace().hours).data ?? UNKNOWN_HOURS;
}
