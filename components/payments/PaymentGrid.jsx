import { useMemo } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useOutstandingOrders } from "../../hooks/useOutstanding.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { Button, TapGuard } from "../ui/index.js";
import DraftCard from "./DraftCard.jsx";
import OutstandingCard from "./OutstandingCard.jsx";

const MIN_CARD_WIDTH = 290;

/** The drafts come first, as their customers are at the till. */
export default function PaymentGrid({ drafts, outstanding, onOpenDraft, onOpenOrder }) {
	const { scaled } = useTheme();
	const styles = useStyles(createStyles);
	const { orders, hasOlder, isFetching, showOlder } = useOutstandingOrders(outstanding);
	const entries = useMemo(() => [...drafts, ...orders], [drafts, orders]);
	const columns = Math.floor(useWindowDimensions().width / scaled(MIN_CARD_WIDTH));
	const guard = useSlideGuard(useMemo(() => entries.map(({ id }) => id), [entries]));

	const renderCard = ({ item, index }) => (
		<View style={[styles.cell, { width: `${100 / columns}%` }]}>
			<TapGuard among={guard} showing={item.id}>
				{index < drafts.length ? (
					<DraftCard draft={item} onPress={() => onOpenDraft(item)} />
				) : (
					<OutstandingCard order={item} onPress={() => onOpenOrder(item)} />
				)}
			</TapGuard>
		</View>
	);

	const older = (
		<Button label="Show older" busy={isFetching} onPress={showOlder} style={styles.older} />
	);

	// A FlatList cannot change its number of columns, so the key makes a new one.
	return (
		<FlatList
			key={columns}
			aria-label="Drafts and orders"
			data={entries}
			renderItem={renderCard}
			numColumns={columns}
			initialNumToRender={5}
			windowSize={3}
			ListFooterComponent={hasOlder ? older : null}
			contentContainerStyle={styles.cards}
		/>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		older: { alignSelf: "center", marginTop: space.md },
		cards: { paddingHorizontal: space.md, paddingBottom: space.md },
		cell: { padding: space.xs },
	});
