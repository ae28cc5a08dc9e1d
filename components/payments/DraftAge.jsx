import { formatElapsed } from "@passbell/domain/time.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";

export default function DraftAge({ draft }) {
	const age = useServerTime((now) => formatElapsed(now - Date.parse(draft.createdAt)));
	return <Chip label={age} icon="time-outline" tone="brand" />;
}
