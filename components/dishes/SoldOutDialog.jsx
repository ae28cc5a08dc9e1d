import { View } from "react-native";
import { Button, Dialog, Text } from "../ui/index.js";
import StockRow from "./StockRow.jsx";

/** @param props.names a dish, and then its modifiers */
export default function SoldOutDialog({ names, onClose }) {
	return (
		<Dialog
			title="Sold out?"
			width={680}
			actions={<Button label="Done" onPress={onClose} />}
			onClose={onClose}
		>
			<Text tone="muted">Customers can’t order what is sold out.</Text>
			<View>
				{[...new Set(names)].map((name, position) => (
					<StockRow
						key={name}
						name={name}
						detail={position > 0 ? "Modifier" : null}
						onOpenOrder={onClose}
					/>
				))}
			</View>
		</Dialog>
	);
}
