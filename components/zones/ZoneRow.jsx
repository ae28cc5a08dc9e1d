import { StyleSheet, View } from "react-native";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { Chip, Figure, ListRow } from "../ui/index.js";

export default function ZoneRow({ zone: { name, fee, minOrder, active } }) {
	const styles = useStyles(createStyles);
	const money = useMoney();
	const column = useHasRoom(900) ? styles.wideColumn : styles.column;
	const tone = active ? "text" : "muted";

	return (
		<ListRow
			icon="location-outline"
			tone={active ? "brand" : "muted"}
			title={name}
			chip={active ? <Chip label="Active" tone="success" /> : <Chip label="Inactive" />}
		>
			<View style={column}>
				<Figure label="Delivery fee" value={fee === 0 ? "Free" : money(fee)} tone={tone} />
			</View>
			<View style={column}>
				<Figure
					label="Minimum order"
					value={minOrder === 0 ? "None" : money(minOrder)}
					tone={tone}
				/>
			</View>
		</ListRow>
	);
}

const createStyles = ({ scaled, space }) =>
	StyleSheet.create({
		column: { minWidth: scaled(130), paddingRight: space.md },
		wideColumn: { minWidth: scaled(190), paddingRight: space.md },
	});
