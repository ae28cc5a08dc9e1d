import { formatElapsed } from "@passbell/domain/time.js";
import { useServerTime } from "../../hooks/useWorkspace.js";
import { Chip } from "../ui/index.js";

export default function AgeChip({ since }) {
	const age = useServerTime((now) => formatElapsed(now - Date.parse(since)));
	return <Chip label={age} icon="time-outline" tone="brand" />;
}
