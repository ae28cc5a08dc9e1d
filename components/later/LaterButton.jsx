import { useState } from "react";
import { useLaterOrders } from "../../hooks/useLater.js";
import { Button } from "../ui/index.js";
import LaterDialog from "./LaterDialog.jsx";

/** Shows only while some orders wait in Later. */
export default function LaterButton(buttonProps) {
	const orders = useLaterOrders();
	const [isListOpen, setIsListOpen] = useState(false);

	return (
		<>
			{orders.length > 0 && (
				<Button
					label={`Later · ${orders.length}`}
					icon="time-outline"
					onPress={() => setIsListOpen(true)}
					{...buttonProps}
				/>
			)}
			{isListOpen && <LaterDialog orders={orders} onClose={() => setIsListOpen(false)} />}
		</>
	);
}
