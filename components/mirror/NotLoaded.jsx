import { useStore } from "zustand";
import { useIsOffline } from "../../hooks/useWorkspace.js";
import { Loading, Notice } from "../ui/index.js";

/** Stands in for data that a mirror store does not have yet. */
export default function NotLoaded({ mirror, what }) {
	const error = useStore(mirror, (state) => state.error);
	const isOffline = useIsOffline();

	if (!isOffline) return <Loading what={what} error={error} onRetry={mirror.refresh} />;
	return (
		<Notice
			icon="cloud-offline-outline"
			title="Waiting for a connection"
			message={`The ${what} will show as soon as this tablet is back online.`}
		/>
	);
}
