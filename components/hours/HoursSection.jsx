import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Loading } from "../ui/index.js";
import HoursEditor from "./HoursEditor.jsx";

export default function HoursSection() {
	const { hours } = useWorkspace();
	const { data, error } = useStore(hours);

	if (!data) return <Loading what="opening hours" error={error} onRetry={hours.refresh} />;
	return <HoursEditor savedWeek={data.days} />;
}
