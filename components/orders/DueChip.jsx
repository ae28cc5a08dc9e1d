import { Chip } from "../ui/index.js";
import { useDueLook } from "./chipLooks.js";

export default function DueChip({ order }) {
	const look = useDueLook(order);
	return look && <Chip {...look} />;
}
