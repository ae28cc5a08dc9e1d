import { useState } from "react";
import { dotted } from "../../constants/wording.js";
import { useSoldOut } from "../../hooks/useDishes.js";
import { Button } from "../ui/index.js";
import DishesDialog from "./DishesDialog.jsx";

/** Opens Dishes, and says how many are sold out. With `isShort`, that count is all that it says. */
export default function DishesButton({ isShort }) {
	const count = useSoldOut().length;
	const [isOpen, setIsOpen] = useState(false);
	const off = count > 0 && `${count} off`;

	return (
		<>
			<Button
				label={dotted(!isShort && "Dishes", off)}
				aria-label={dotted("Dishes", off)}
				icon="layers-outline"
				iconOnly={isShort && !off}
				tone={off ? "danger" : "text"}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && <DishesDialog onClose={() => setIsOpen(false)} />}
		</>
	);
}
