import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../mirror/index.js";
import HoursEditor from "./HoursEditor.jsx";

export default function HoursSection() {
	const { hours } = useWorkspace();
	const { data } = useStore(hours);

	if (!data) return <NotLoaded mirror={hours} what="opening hours" />;
	return (
		<>
			<OutOfDateBanner mirror={hours} what="opening hours" />
			<HoursEditor savedWeek={data.days} />
		</>
	);
}
