import { useEffect, useState } from "react";
import { useTablet } from "../../hooks/useTablet.js";
import { OrderDetail } from "../orders/index.js";
import { Dialog, SearchField } from "../ui/index.js";
import HistoryList from "./HistoryList.jsx";

const TYPING_PAUSE = 200;

export default function HistoryDialog({ onClose }) {
	const { clock } = useTablet().device;
	const [typed, setTyped] = useState("");
	const [query, setQuery] = useState("");
	const [opened, setOpened] = useState(null);

	useEffect(() => clock.after(TYPING_PAUSE, () => setQuery(typed)), [clock, typed]);

	return (
		<>
			<Dialog title="History" width={820} holdsList onClose={onClose}>
				<SearchField
					label="Search by number, name or phone"
					onChangeText={(text) => setTyped(text.trim())}
				/>
				<HistoryList query={query} onOpen={setOpened} />
			</Dialog>
			{opened && (
				<OrderDetail orderId={opened.id} pastOrder={opened} onClose={() => setOpened(null)} />
			)}
		</>
	);
}
