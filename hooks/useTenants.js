import { useEffect, useState } from "react";
import { useSession, useTablet } from "./useTablet.js";

const LOADING = { isLoading: true, error: null };

/** The login's tenants. They are fetched afresh at first, and whenever `isOffline` changes. */
export function useTenants({ isOffline }) {
	const { session } = useTablet();
	const tenants = useSession((state) => state.tenants);
	const [progress, setProgress] = useState(LOADING);
	const [attempt, setAttempt] = useState(1);

	useEffect(() => {
		let isLatest = true;
		const finish = (error) => isLatest && setProgress({ isLoading: false, error });
		session.refreshTenants().then(() => finish(null), finish);
		return () => {
			isLatest = false;
		};
	}, [session, isOffline, attempt]);

	function retry() {
		setProgress(LOADING);
		setAttempt(attempt + 1);
	}

	return { tenants, ...progress, retry };
}
