import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { isUnsettled } from "../stores/writes/writesStore.js";
import { useTablet } from "./useTablet.js";
import { useIsOffline, useWorkspace } from "./useWorkspace.js";

function useIsAbout(subjectId) {
	const tenantId = useWorkspace()?.tenantId;
	return (write) => write.tenantId === tenantId && write.subjectId === subjectId;
}

/** The latest write to this subject that `matches`, if the tablet still holds one. */
export function useLatestWrite(subjectId, matches) {
	const isAbout = useIsAbout(subjectId);
	return useStore(useTablet().writes, ({ writes }) => writes.filter(isAbout).findLast(matches));
}

/** Whether a write to this subject has no outcome yet, wherever it was made. */
export function useIsWriting(subjectId) {
	return useLatestWrite(subjectId, isUnsettled) !== undefined;
}

/** Whether that outcome is overdue, so that what the screen shows may not be so. */
export function useIsUnconfirmed(subjectId) {
	const isOffline = useIsOffline();
	const write = useLatestWrite(subjectId, isUnsettled);
	return write !== undefined && (isOffline || write.state === "unknown");
}

/** A subject takes no write while the tablet is offline, or before its last one has an outcome. */
export function useCanWrite(subjectId) {
	const isOffline = useIsOffline();
	return !useIsWriting(subjectId) && !isOffline;
}

/** Calls back with each write to this subject that is done, even one made by Try again. */
export function useOnWriteDone(subjectId, onDone) {
	const { writes } = useTablet();
	const isAbout = useIsAbout(subjectId);
	const handleDone = useEffectEvent((write) => isAbout(write) && onDone(write));
	useEffect(() => writes.onDone((write) => handleDone(write)), [writes]);
}
