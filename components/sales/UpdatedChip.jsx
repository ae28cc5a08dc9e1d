import { useWhen } from "../../hooks/useWhen.js";
import { Chip } from "../ui/index.js";

/** How old the figures are, as a warning if they can't be kept up to date. */
export default function UpdatedChip({ updatedAt, isStale }) {
	const when = useWhen();

	return isStale ? (
		<Chip tone="brand" icon="warning" label={`Not updated since ${when(updatedAt)}`} />
	) : (
		<Chip label={`Updated ${when(updatedAt)}`} />
	);
}
