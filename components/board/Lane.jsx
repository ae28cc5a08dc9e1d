import { useCallback } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { LANE_LOOKS } from "../../constants/orderLabels.js";
import { useLaneOrderIds } from "../../hooks/useBoard.js";
import { useScrolledAway } from "../../hooks/useOutOfSight.js";
import { useScrollToHighlight } from "../../hooks/useScrollToHighlight.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { Caption, Row, TapGuard } from "../ui/index.js";
import OrderCard from "./OrderCard.jsx";
import UnreadableCards from "./UnreadableCards.jsx";

const keyOf = (id) => id;

export default function Lane({ lane, cardWidth, onReveal }) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const { label, tone } = LANE_LOOKS[lane];
	const ids = useLaneOrderIds(lane);
	const guard = useSlideGuard(ids);
	const scrollProps = useScrollToHighlight(ids, onReveal);
	const { viewportRef, cardRef } = useScrolledAway(lane, ids);

	const renderCard = useCallback(
		({ item }) => (
			<TapGuard among={guard} showing={item}>
				<View ref={cardRef(item)} role="article">
					<OrderCard orderId={item} width={cardWidth} />
				</View>
			</TapGuard>
		),
		[guard, cardRef, cardWidth],
	);

	return (
		<View role="region" aria-label={`${label} lane`} style={styles.lane}>
			<Row style={styles.header}>
				<View style={[styles.dot, { backgroundColor: colors[tone] }]} />
				<Caption role="heading" tone="text" numberOfLines={1}>
					{label}
				</Caption>
				<Caption tone={tone}>{ids.length}</Caption>
			</Row>
			<View ref={viewportRef} style={styles.viewport}>
				<FlatList
					{...scrollProps}
					data={ids}
					keyExtractor={keyOf}
					renderItem={renderCard}
					ListFooterComponent={lane === "new" ? UnreadableCards : null}
					initialNumToRender={6}
					windowSize={3}
					strictMode
					contentContainerStyle={styles.cards}
				/>
			</View>
		</View>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		lane: { flex: 1 },
		header: { paddingHorizontal: space.xs, paddingTop: space.xs, paddingBottom: 2 },
		dot: { width: 8, height: 8, borderRadius: 4 },
		viewport: { flex: 1 },
		cards: { padding: space.xs, paddingBottom: space.lg, gap: space.sm },
	});
