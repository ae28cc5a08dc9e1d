import { useStore } from "zustand";
import { useSession, useTablet } from "./useTablet.js";

export function useLock(select) {
	return useStore(useTablet().alerts.lock, select);
}

/** Also true if the fingerprints were removed while the lock was on, so that it can be turned off. */
export function useCanUseBiometrics() {
	const isSupported = useLock((lock) => lock.isSupported);
	const isEnabled = useSession((session) => session.biometricEnabled);
	return isSupported || isEnabled;
}
