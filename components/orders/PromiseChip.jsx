import { Chip } from "../ui/index.js";
import { usePromiseLook } from "./chipLooks.js";

export default function PromiseChip({ order }) {
	const look = usePromiseLook(order);
	return look && <Chip {...look} />;
}
