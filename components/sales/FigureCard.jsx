import { StyleSheet, View } from "react-native";
import { useHasRoom } from "../../hooks/useTheme.js";
import { Caption, Card, IconTile, Row, Text } from "../ui/index.js";

/** One of the three figures at the top, in a wrapping Row. */
export default function FigureCard({ icon, label, value }) {
	const isRoomy = useHasRoom(900);

	return (
		<Card
			accessible
			aria-label={`${label}: ${value}`}
			style={[styles.card, isRoomy && styles.third]}
		>
			<Row gap="lg">
				{isRoomy && <IconTile name={icon} />}
				<View style={styles.words}>
					<Caption>{label}</Caption>
					<Text size="xxl" weight="bold">
						{value}
					</Text>
				</View>
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	// A long sum widens its card and sends the next one down, so no figure is ever cut.
	card: { flexGrow: 1 },
	third: { minWidth: "32%" },
	// A right-to-left amount would otherwise keep to the right of a longer label.
	words: { alignItems: "flex-start" },
});
