import { updateAdvice } from "@passbell/domain/orders/unreadable.js";
import { FlatList } from "react-native";
import { useHistory } from "../../hooks/useHistory.js";
import { EmptyState, ListRow, Loading } from "../ui/index.js";
import HistoryRow from "./HistoryRow.jsx";

export default function HistoryList({ query, onOpen }) {
	const { orders, isLoading, error, retry, loadMore } = useHistory(query);
	const progress = (isLoading || error) && <Loading what="orders" error={error} onRetry={retry} />;

	if (orders.length > 0) {
		return (
			<FlatList
				aria-label="Finished orders"
				data={orders}
				renderItem={({ item }) =>
					item.isUnreadable ? (
						<ListRow icon="warning" tone="danger" title={updateAdvice(item)} />
					) : (
						<HistoryRow pastOrder={item} onOpen={onOpen} />
					)
				}
				onEndReached={loadMore}
				ListFooterComponent={progress}
				windowSize={5}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
			/>
		);
	}
	if (progress) return progress;
	if (query) {
		return (
			<EmptyState
				icon="search"
				title="No finished order matches"
				message="Check the number, name or phone. Open orders are on the board."
			/>
		);
	}
	return (
		<EmptyState
			icon="time-outline"
			title="No finished orders yet"
			message="Completed, rejected and cancelled orders are kept here."
		/>
	);
}
