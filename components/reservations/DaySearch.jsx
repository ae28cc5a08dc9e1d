import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useTheme.js";
import { Button, Column, Row, SearchField } from "../ui/index.js";

export default function DaySearch({ onChange, onClose }) {
	const styles = useStyles(createStyles);

	return (
		<Row style={styles.search}>
			<Column grow>
				<SearchField autoFocus label="Name, table or phone" onChangeText={onChange} />
			</Column>
			<Button iconOnly icon="close" label="Close search" onPress={onClose} />
		</Row>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		search: { paddingHorizontal: space.lg },
	});
