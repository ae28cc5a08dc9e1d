import { FlatList } from "react-native";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { TapGuard } from "../ui/index.js";
import StockRow from "./StockRow.jsx";

/** @param {{name: string, detail?: string}[]} props.entries */
export default function StockList({ entries, ...listProps }) {
	const guard = useSlideGuard(entries.map(({ name }) => name));

	return (
		<FlatList
			data={entries}
			keyExtractor={({ name }) => name}
			renderItem={({ item: { name, detail } }) => (
				<TapGuard among={guard} showing={name}>
					<StockRow name={name} detail={detail} />
				</TapGuard>
			)}
			keyboardShouldPersistTaps="handled"
			{...listProps}
		/>
	);
}
