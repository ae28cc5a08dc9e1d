import { useStore } from "zustand";
import { useIsOffline } from "../../hooks/useWorkspace.js";
import { Banner } from "../ui/index.js";

/** Says that a mirror store cannot be refreshed, when the offline banner is not there to say so. */
export default function OutOfDateBanner({ mirror, what, inset }) {
	const isOutOfDate = useStore(mirror, ({ data, error }) => data !== null && error !== null);
	const isOffline = useIsOffline();

	if (!isOutOfDate || isOffline) return null;
	return (
		<Banner inset={inset} icon="refresh" message={`Couldn’t refresh ${what}. Trying again…`} />
	);
}
