import { StyleSheet } from "react-native";
import { useBusySpell, useIsPaused } from "../../hooks/useOrdering.js";
import { Chip, Column } from "../ui/index.js";

export default function OrderingBadges({ iconOnly }) {
	const isPaused = useIsPaused();
	const spell = useBusySpell();
	if (!isPaused && !spell) return null;

	return (
		<Column gap="xs" style={styles.badges}>
			{isPaused && <Chip label="Paused" icon="pause" iconOnly={iconOnly} tone="danger" />}
			{spell && (
				<Chip label={`Busy to ${spell.endsAt}`} icon="flame" iconOnly={iconOnly} tone="brand" />
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	badges: { alignItems: "flex-start" },
});
