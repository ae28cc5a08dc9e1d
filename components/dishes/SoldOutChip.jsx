import { soldOutAmong, soldOutWords } from "@passbell/domain/dishes/soldOut.js";
import { isSameName } from "@passbell/domain/names.js";
import { useSoldOut } from "../../hooks/useDishes.js";
import { Chip } from "../ui/index.js";

/** Appears on a line whose dish, or one of whose modifiers, is sold out. */
export default function SoldOutChip({ item, requestedFor }) {
	const lacking = soldOutAmong([item], useSoldOut(requestedFor));
	if (lacking.length === 0) return null;

	const isWholeDish = lacking.some(({ name }) => isSameName(name, item.name));
	return <Chip label={isWholeDish ? "Sold out" : soldOutWords(lacking)} tone="danger" />;
}
