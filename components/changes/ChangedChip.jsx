import { useChangeNotice } from "../../hooks/useChanges.js";
import { Chip } from "../ui/index.js";

export default function ChangedChip({ order }) {
	const notice = useChangeNotice(order.id);
	return notice ? <Chip label="Changed" icon="create" tone="brand" /> : null;
}
