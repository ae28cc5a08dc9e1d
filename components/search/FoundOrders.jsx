import { updateAdvice } from "@passbell/domain/orders/unreadable.js";
import { FlatList } from "react-native";
import { useOrderSearch } from "../../hooks/useOrderSearch.js";
import { Banner, EmptyState, ListRow, Loading } from "../ui/index.js";
import FoundOrderRow from "./FoundOrderRow.jsx";

const OFFLINE = {
	icon: "cloud-offline-outline",
	message: "Earlier orders will show as soon as this tablet is back online.",
};

export default function FoundOrders({ search, onOpen }) {
	const { orders, needsConnection, isLoading, error, retry, loadMore } = useOrderSearch(search);
	const progress = (isLoading || error) && <Loading what="orders" error={error} onRetry={retry} />;

	if (orders.length > 0) {
		return (
			<FlatList
				key={search}
				aria-label={search ? "Orders found" : "Finished orders"}
				data={orders}
				renderItem={({ item }) =>
					item.isUnreadable ? (
						<ListRow icon="warning" tone="danger" title={updateAdvice(item)} />
					) : (
						<FoundOrderRow found={item} onOpen={onOpen} />
					)
				}
				onEndReached={loadMore}
				ListFooterComponent={needsConnection ? <Banner tone="muted" {...OFFLINE} /> : progress}
				windowSize={5}
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
			/>
		);
	}
	if (needsConnection) {
		const title = search ? "No open order matches" : "Type to find an open order";
		return <EmptyState title={title} {...OFFLINE} />;
	}
	if (progress) return progress;
	if (search) {
		return (
			<EmptyState
				icon="search"
				title="No order matches"
				message="Try the last four digits of the phone, or a part of the name."
			/>
		);
	}
	return (
		<EmptyState
			icon="time-outline"
			title="No finished orders yet"
			message="They are listed here. Type above to find any order, open or finished."
		/>
	);
}
