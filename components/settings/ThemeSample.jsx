import { StyleSheet, View } from "react-native";
import { PALETTES } from "../../constants/theme.js";
import { useStyles } from "../../hooks/useTheme.js";
import { Column, Row } from "../ui/index.js";

const CARDS_BY_LANE_TONE = { brand: 2, info: 1, progress: 2, success: 1 };

/** The board in miniature, in the colours of `mode` whichever theme is in use. */
export default function ThemeSample({ mode }) {
	const { colors } = PALETTES[mode];
	const styles = useStyles(createStyles);

	return (
		<Row style={[styles.board, { backgroundColor: colors.page, borderColor: colors.line }]}>
			{Object.entries(CARDS_BY_LANE_TONE).map(([tone, length]) => (
				<Column key={tone} grow>
					{Array.from({ length }, (_, position) => (
						<MiniCard key={position} colors={colors} tone={tone} />
					))}
				</Column>
			))}
		</Row>
	);
}

function MiniCard({ colors, tone }) {
	const styles = useStyles(createStyles);

	return (
		<Column
			gap="xs"
			style={[styles.card, { backgroundColor: colors.card, borderColor: colors.line }]}
		>
			<View style={[styles.line, styles.short, { backgroundColor: colors.text }]} />
			<View style={[styles.line, { backgroundColor: colors.outline }]} />
			<View style={[styles.line, { backgroundColor: colors[tone] }]} />
		</Column>
	);
}

const createStyles = ({ radius, space }) =>
	StyleSheet.create({
		board: { alignItems: "flex-start", padding: space.md, borderRadius: radius.sm, borderWidth: 1 },
		card: { padding: space.sm, borderRadius: space.sm, borderWidth: 1 },
		line: { height: 6, borderRadius: 3 },
		short: { width: "45%" },
	});
