import { useList } from "../../hooks/useList.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import HoursEditor from "./HoursEditor.jsx";

export default function HoursSection() {
	const { hours } = useWorkspace();
	const { data } = useList(hours);

	if (!data) return <NotLoaded list={hours} what="opening hours" />;
	return (
		<>
			<OutOfDateBanner list={hours} what="opening hours" />
			<HoursEditor hours={data} />
		</>
	);
}
