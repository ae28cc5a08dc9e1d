import { useState } from "react";
import { Keyboard } from "react-native";
import { useSettledText } from "../../hooks/useSettledText.js";
import { OrderDetail } from "../orders/index.js";
import { Dialog, SearchField } from "../ui/index.js";
import FoundOrders from "./FoundOrders.jsx";

export default function SearchDialog({ onClose }) {
	const [search, onChangeText] = useSettledText();
	const [opened, setOpened] = useState(null);

	function open(order) {
		Keyboard.dismiss();
		setOpened(order);
	}

	return (
		<>
			<Dialog title="Search" width={820} holdsList onClose={onClose}>
				<SearchField
					autoFocus
					label="Number, reference, name, phone or street"
					onChangeText={onChangeText}
				/>
				<FoundOrders search={search} onOpen={open} />
			</Dialog>
			{opened && (
				<OrderDetail orderId={opened.id} pastOrder={opened} onClose={() => setOpened(null)} />
			)}
		</>
	);
}
