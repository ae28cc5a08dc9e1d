import { localTime } from "@passbell/domain/time.js";
import { useStore } from "zustand";
import { useIsOffline, useTimezone, useWorkspace } from "../../hooks/useWorkspace.js";
import { Status } from "../ui/index.js";

export default function OfflineBanner() {
	const isOffline = useIsOffline();
	const timezone = useTimezone();
	const lastUpdateAt = useStore(useWorkspace().connectivity, (state) => state.lastUpdateAt);
	if (!isOffline) return null;

	const message = lastUpdateAt
		? `Offline — showing last update ${localTime(lastUpdateAt, timezone)}`
		: "Offline — trying to connect";
	return <Status icon="cloud-offline" message={message} />;
}
