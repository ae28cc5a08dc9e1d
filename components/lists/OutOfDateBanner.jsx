import { useList } from "../../hooks/useList.js";
import { useIsOffline } from "../../hooks/useWorkspace.js";
import { Banner } from "../ui/index.js";

/** Says that a list cannot be refreshed, when the offline banner is not there to say so. */
export default function OutOfDateBanner({ list, what, inset }) {
	const { isRefetchError } = useList(list);
	const isOffline = useIsOffline();

	if (!isRefetchError || isOffline) return null;
	return (
		<Banner inset={inset} icon="refresh" message={`Couldn’t refresh ${what}. Trying again…`} />
	);
}
