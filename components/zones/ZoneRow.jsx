import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Chip, Figure, ListRow } from "../ui/index.js";

export default function ZoneRow({ zone: { name, fee, minOrder, active } }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const tone = active ? "text" : "muted";

	return (
		<ListRow
			icon="location-outline"
			tone={active ? "brand" : "muted"}
			title={name}
			chip={active ? <Chip label="Active" tone="success" /> : <Chip label="Inactive" />}
		>
			<View style={styles.column}>
				<Figure label="Delivery fee" value={fee === 0 ? "Free" : money(fee)} tone={tone} />
			</View>
			<View style={styles.column}>
				<Figure
					label="Minimum order"
					value={minOrder === 0 ? "None" : money(minOrder)}
					tone={tone}
				/>
			</View>
		</ListRow>
	);
}

const createStyles = ({ scaled }) =>
	StyleSheet.create({
		column: { minWidth: scaled(130) },
	});
