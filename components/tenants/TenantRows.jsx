import { FlatList, StyleSheet } from "react-native";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useSteadyOrder } from "../../hooks/useSteadyOrder.js";
import { useStyles } from "../../hooks/useTheme.js";
import { TapGuard } from "../ui/index.js";
import TenantRow from "./TenantRow.jsx";

const idOf = ({ tenant }) => tenant.id;

export default function TenantRows({ rows, now, canSwitch }) {
	const styles = useStyles(createStyles);
	const [steadyRows, steadyProps] = useSteadyOrder(rows, idOf);
	const guard = useSlideGuard(steadyRows.map(idOf));

	return (
		<FlatList
			aria-label="Restaurants"
			data={steadyRows}
			keyExtractor={idOf}
			renderItem={({ item }) => (
				<TapGuard among={guard} showing={idOf(item)}>
					<TenantRow row={item} now={now} canSwitch={canSwitch} />
				</TapGuard>
			)}
			windowSize={5}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			style={styles.list}
			contentContainerStyle={styles.rows}
			{...steadyProps}
		/>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		list: { flex: 1 },
		rows: { gap: space.sm },
	});
