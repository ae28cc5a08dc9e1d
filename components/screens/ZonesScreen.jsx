import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { OutOfDateBanner } from "../lists/index.js";
import { Chip, Column, Heading } from "../ui/index.js";
import { ZoneList } from "../zones/index.js";

export default function ZonesScreen() {
	const styles = useStyles(createStyles);
	const { zones } = useWorkspace();

	return (
		<>
			<OutOfDateBanner list={zones} what="delivery zones" />
			<Column gap="md" grow style={styles.screen}>
				<Heading title="Delivery zones">
					<Chip icon="lock-closed" label="Set in the web admin" />
				</Heading>
				<ZoneList />
			</Column>
		</>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		screen: { padding: space.xl, paddingBottom: 0 },
	});
