import { Chip } from "../ui/index.js";
import { useSetbackLooks } from "./chipLooks.js";

export default function SetbackChips({ order }) {
	return useSetbackLooks(order).map((look) => <Chip key={look.label} {...look} />);
}
