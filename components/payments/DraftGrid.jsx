import { useMemo } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useStyles, useTheme } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Figure, Row, TapGuard } from "../ui/index.js";
import DraftCard from "./DraftCard.jsx";

const MIN_CARD_WIDTH = 290;

export default function DraftGrid({ drafts, onOpen }) {
	const { scaled } = useTheme();
	const styles = useStyles(createStyles);
	const money = useMoney();
	const columns = Math.floor(useWindowDimensions().width / scaled(MIN_CARD_WIDTH));
	const guard = useSlideGuard(useMemo(() => drafts.map(({ id }) => id), [drafts]));
	const owed = drafts.reduce((sum, { total }) => sum + total, 0);

	const renderCard = ({ item }) => (
		<View style={[styles.cell, { width: `${100 / columns}%` }]}>
			<TapGuard among={guard} showing={item.id}>
				<DraftCard draft={item} onPress={() => onOpen(item)} />
			</TapGuard>
		</View>
	);

	return (
		<>
			<Row gap="xl" style={styles.figures}>
				<Figure label="Waiting" value={drafts.length} tone="brand" />
				<Figure label="To collect" value={money(owed)} />
			</Row>
			{/* A FlatList cannot change its number of columns, so the key makes a new one. */}
			<FlatList
				key={columns}
				aria-label="Drafts"
				data={drafts}
				renderItem={renderCard}
				numColumns={columns}
				initialNumToRender={5}
				windowSize={3}
				contentContainerStyle={styles.cards}
			/>
		</>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		figures: { paddingHorizontal: space.lg, paddingVertical: space.sm },
		cards: { paddingHorizontal: space.md, paddingBottom: space.md },
		cell: { padding: space.xs },
	});
