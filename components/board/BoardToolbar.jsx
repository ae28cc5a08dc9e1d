import { useState } from "react";
import { StyleSheet } from "react-native";
import { useHasRoom, useStyles } from "../../hooks/useTheme.js";
import { HistoryDialog } from "../history/index.js";
import { Button, Row } from "../ui/index.js";
import AllDayDialog from "./AllDayDialog.jsx";
import BoardFilters from "./BoardFilters.jsx";
import GlanceStrip from "./GlanceStrip.jsx";

export default function BoardToolbar() {
	const styles = useStyles(createStyles);
	const iconOnly = !useHasRoom(1180);
	const [dialog, setDialog] = useState(null);
	const close = () => setDialog(null);

	return (
		<Row wrap spread style={styles.toolbar}>
			<GlanceStrip />
			<Row wrap style={styles.controls}>
				<BoardFilters />
				<Row>
					<Button
						label="All day"
						icon="layers-outline"
						iconOnly={iconOnly}
						onPress={() => setDialog("allDay")}
					/>
					<Button
						label="History"
						icon="search"
						iconOnly={iconOnly}
						onPress={() => setDialog("history")}
					/>
				</Row>
			</Row>
			{dialog === "allDay" && <AllDayDialog onClose={close} />}
			{dialog === "history" && <HistoryDialog onClose={close} />}
		</Row>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		toolbar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
		controls: { maxWidth: "100%" },
	});
