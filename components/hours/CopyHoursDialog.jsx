import { useState } from "react";
import { DAY_NAMES, MONDAY_FIRST } from "../../constants/weekdays.js";
import { Button, Chip, Dialog, Row, Text } from "../ui/index.js";
import DayCheckbox from "./DayCheckbox.jsx";
import { nightLabel } from "./wording.js";

/** @param props.source a Night, with its `day` */
export default function CopyHoursDialog({ source, onCopy, onClose }) {
	const [chosen, setChosen] = useState([]);
	const otherDays = MONDAY_FIRST.filter((day) => day !== source.day);
	const hasAll = chosen.length === otherDays.length;

	function toggle(day) {
		setChosen(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day]);
	}

	function copy() {
		onCopy(chosen.map((day) => ({ ...source, day })));
		onClose();
	}

	const actions = (
		<>
			<Button
				label={hasAll ? "Select none" : "Select all"}
				onPress={() => setChosen(hasAll ? [] : otherDays)}
			/>
			<Button primary label="Copy hours" disabled={chosen.length === 0} onPress={copy} />
		</>
	);

	return (
		<Dialog
			title={`Copy ${DAY_NAMES[source.day]}`}
			chips={<Chip label={nightLabel(source)} tone="brand" />}
			actions={actions}
			onClose={onClose}
		>
			<Text tone="muted">This replaces the hours of the days that you choose.</Text>
			<Row wrap>
				{otherDays.map((day) => (
					<DayCheckbox
						key={day}
						day={day}
						isChecked={chosen.includes(day)}
						onPress={() => toggle(day)}
					/>
				))}
			</Row>
		</Dialog>
	);
}
