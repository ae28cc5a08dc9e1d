import {
	overnightSplit,
	tidyInterval,
	withInterval,
} from "@passbell/domain/settings/hoursEditing.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { useStyles } from "../../hooks/useTheme.js";
import { Row } from "../ui/index.js";
import IntervalFields from "./IntervalFields.jsx";
import SplitOffer from "./SplitOffer.jsx";

export default function DayIntervals({ form, day, disabled, onChange }) {
	const styles = useStyles(createStyles);
	// On the way to "22", a "2" reads as 02:00, so faults wait until the field is left.
	const [isTyping, setIsTyping] = useState(false);
	const { intervals } = form.week[day];

	function type(position, interval) {
		setIsTyping(true);
		onChange(withInterval(intervals, position, interval));
	}

	function settleOn(changed) {
		setIsTyping(false);
		onChange(changed.map(tidyInterval));
	}

	return (
		<Row wrap style={styles.intervals}>
			{intervals.map((interval, position) => {
				const split = !isTyping && overnightSplit(form.week, day, position);
				return (
					<IntervalFields
						key={position}
						name={position === 0 ? DAY_NAMES[day] : `${DAY_NAMES[day]} interval ${position + 1}`}
						interval={interval}
						faults={isTyping ? {} : form.faultsIn(day, position)}
						disabled={disabled}
						onType={(typed) => type(position, typed)}
						onLeave={() => settleOn(intervals)}
						onRemove={() => settleOn(intervals.filter((_other, index) => index !== position))}
					>
						{split && (
							<SplitOffer day={day} split={split} disabled={disabled} onSplit={form.changeDays} />
						)}
					</IntervalFields>
				);
			})}
		</Row>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		intervals: { alignItems: "flex-start", columnGap: space.lg },
	});
