import { CLOSED_NIGHT } from "@passbell/domain/settings/nights.js";
import { nightOn, specialDates } from "@passbell/domain/settings/specialNights.js";
import { addDays } from "@passbell/domain/time.js";
import { memo, useState } from "react";
import { dayName } from "../../constants/wording.js";
import { useIsOffline, useToday } from "../../hooks/useWorkspace.js";
import { Button, Column, Heading, ListRow, Text } from "../ui/index.js";
import SpecialDayDialog from "./SpecialDayDialog.jsx";
import { nightLabel } from "./wording.js";

/** @param props.onSaved is given the nights that were saved */
function SpecialDays({ hours, onSaved }) {
	const today = useToday();
	const isOffline = useIsOffline();
	const [edited, setEdited] = useState(null);
	const days = specialDates(hours, today).map((date) => ({ date, night: nightOn(date, hours) }));
	const tomorrow = { date: addDays(today, 1), night: CLOSED_NIGHT };

	return (
		<Column>
			<Heading title="Special days" size="lg">
				<Button
					label="Add special day"
					icon="add"
					disabled={isOffline}
					onPress={() => setEdited({ initial: tomorrow, isNew: true })}
				/>
			</Heading>
			{days.length === 0 && (
				<Text tone="muted">Close a date, such as a holiday, or give it other hours.</Text>
			)}
			{days.map((day) => (
				<ListRow
					key={day.date}
					icon="calendar-outline"
					title={dayName(day.date, today)}
					detail={nightLabel(day.night)}
				>
					<Button
						label="Edit"
						aria-label={`Edit ${dayName(day.date, today)}`}
						onPress={() => setEdited({ initial: day, isNew: false })}
					/>
				</ListRow>
			))}
			{edited && (
				<SpecialDayDialog
					{...edited}
					hours={hours}
					onSaved={onSaved}
					onClose={() => setEdited(null)}
				/>
			)}
		</Column>
	);
}

export default memo(SpecialDays);
