import { FlatList, StyleSheet } from "react-native";
import { useList } from "../../hooks/useList.js";
import { useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded } from "../lists/index.js";
import { EmptyState } from "../ui/index.js";
import ZoneRow from "./ZoneRow.jsx";

export default function ZoneList() {
	const styles = useStyles(createStyles);
	const { zones } = useWorkspace();
	const { data } = useList(zones);

	if (!data) return <NotLoaded list={zones} what="delivery zones" />;
	if (data.zones.length === 0) {
		return (
			<EmptyState
				icon="bicycle-outline"
				title="No delivery zones"
				message="Add a zone in the web admin, and it will appear here."
			/>
		);
	}
	return (
		<FlatList
			data={data.zones}
			renderItem={({ item }) => <ZoneRow zone={item} />}
			contentContainerStyle={styles.list}
		/>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		list: { gap: space.md, paddingBottom: space.xl },
	});
