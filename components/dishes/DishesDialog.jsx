import { useState } from "react";
import { Dialog, SearchField } from "../ui/index.js";
import DishesToday from "./DishesToday.jsx";
import FoundDishes from "./FoundDishes.jsx";

export default function DishesDialog({ onClose }) {
	const [typed, setTyped] = useState("");

	return (
		<Dialog title="Dishes" width={820} holdsList onClose={onClose}>
			<SearchField
				label="Search or type a dish to mark it sold out"
				onChangeText={(text) => setTyped(text.trim())}
			/>
			{typed ? <FoundDishes typed={typed} /> : <DishesToday />}
		</Dialog>
	);
}
