import { useList } from "../../hooks/useList.js";
import { useIsOffline } from "../../hooks/useWorkspace.js";
import { EmptyState, Loading } from "../ui/index.js";

/** Stands in for a list that has not arrived yet. */
export default function NotLoaded({ list, what }) {
	const { error, refetch } = useList(list);
	const isOffline = useIsOffline();

	if (!isOffline) return <Loading what={what} error={error} onRetry={() => refetch()} />;
	return (
		<EmptyState
			icon="cloud-offline-outline"
			title="Waiting for a connection"
			message={`The ${what} will show as soon as this tablet is back online.`}
		/>
	);
}
