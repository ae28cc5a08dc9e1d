import { useState } from "react";
import { dotted } from "../../constants/wording.js";
import { useSoldOut } from "../../hooks/useDishes.js";
import { Button } from "../ui/index.js";
import DishesDialog from "./DishesDialog.jsx";

/** Opens Dishes, and says how many are sold out. */
export default function DishesButton(buttonProps) {
	const count = useSoldOut().length;
	const [isOpen, setIsOpen] = useState(false);
	const off = count > 0 && `${count} off`;

	return (
		<>
			<Button
				label={dotted("Dishes", off)}
				icon="layers-outline"
				onPress={() => setIsOpen(true)}
				{...buttonProps}
			/>
			{isOpen && <DishesDialog onClose={() => setIsOpen(false)} />}
		</>
	);
}
