import { StyleSheet } from "react-native";
import { useBusySpell, useIsPaused } from "../../hooks/useOrdering.js";
import { Chip, Column } from "../ui/index.js";

export default function OrderingBadges() {
	const isPaused = useIsPaused();
	const spell = useBusySpell();
	if (!isPaused && !spell) return null;

	return (
		<Column gap="xs" style={styles.badges}>
			{isPaused && <Chip label="Paused" icon="pause" tone="danger" numberOfLines={1} />}
			{spell && (
				<Chip label={`Busy to ${spell.endsAt}`} icon="flame" tone="brand" numberOfLines={1} />
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	badges: { flexShrink: 1, overflow: "hidden", alignItems: "flex-start" },
});
