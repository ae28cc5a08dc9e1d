import { StyleSheet } from "react-native";
import { useReservationSearch } from "../../hooks/useReservationLists.js";
import { useSettledText } from "../../hooks/useSettledText.js";
import { useStyles } from "../../hooks/useTheme.js";
import { NotLoaded } from "../lists/index.js";
import { Button, Column, EmptyState, Row, SearchField } from "../ui/index.js";
import ListArea from "./ListArea.jsx";
import ReservationList from "./ReservationList.jsx";

const SCOPE = "The search covers bookings and walk-ins, today and on every later day.";

export default function ReservationSearch({ onOpen, onClose }) {
	const styles = useStyles(createStyles);
	const [search, onChangeText] = useSettledText();

	return (
		<>
			<Row style={styles.inset}>
				<Column grow>
					<SearchField autoFocus label="Name, table or phone" onChangeText={onChangeText} />
				</Column>
				<Button iconOnly icon="close" label="Close search" onPress={onClose} />
			</Row>
			<ListArea>
				<Column grow style={styles.inset}>
					{search ? (
						<Matches search={search} onOpen={onOpen} />
					) : (
						<EmptyState icon="search" title="Find a guest" message={SCOPE} />
					)}
				</Column>
			</ListArea>
		</>
	);
}

function Matches({ search, onOpen }) {
	const { matches, list, isComplete } = useReservationSearch(search);

	if (isComplete && matches.length === 0) {
		return <EmptyState icon="search" title="No reservation matches" message={SCOPE} />;
	}
	return (
		<ReservationList
			label="Reservations found"
			reservations={matches}
			footer={!isComplete && <NotLoaded list={list} what="days after tomorrow" />}
			onOpen={onOpen}
		/>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		inset: { paddingHorizontal: space.lg },
	});
