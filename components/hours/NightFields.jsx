import { spansOf } from "@passbell/domain/settings/hours.js";
import { dayBefore, lateHoursOf, tidyInterval } from "@passbell/domain/settings/nights.js";
import { StyleSheet } from "react-native";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { useStyles } from "../../hooks/useTheme.js";
import { Chip, Column, Row, Text } from "../ui/index.js";
import IntervalFields from "./IntervalFields.jsx";
import RemoveButton from "./RemoveButton.jsx";

/**
 * A night's intervals and late hours, and those that it gets from the night before.
 * @param props.onType gets the night at each keystroke, and `onChange` at any other change
 */
export default function NightFields({
	day,
	name = DAY_NAMES[day],
	night,
	nightBefore,
	errors,
	isSubmitted,
	disabled,
	onType,
	onChange,
}) {
	const styles = useStyles(createStyles);
	const { intervals } = night;
	const early = lateHoursOf(nightBefore);
	const late = lateHoursOf(night);
	const settleOn = (changed) => onChange({ ...night, intervals: changed.map(tidyInterval) });

	function type(position, typed) {
		onType({
			...night,
			intervals: intervals.map((own, index) => (index === position ? typed : own)),
		});
	}

	/** A blank time is no fault until Save. */
	function faultOf(position, end) {
		const isJudged = intervals[position][end] || isSubmitted;
		return isJudged ? errors?.intervals?.[position]?.[end]?.message : undefined;
	}

	return (
		<Column gap="xs">
			<Row wrap style={styles.intervals}>
				{intervals.length === 0 && (
					<Text size="md" tone="muted">
						Closed
					</Text>
				)}
				{intervals.map((interval, position) => (
					<IntervalFields
						key={position}
						name={position === 0 ? name : `${name} interval ${position + 1}`}
						interval={interval}
						faults={{ open: faultOf(position, "open"), close: faultOf(position, "close") }}
						disabled={disabled}
						onType={(typed) => type(position, typed)}
						onLeave={() => settleOn(intervals)}
						onRemove={() => settleOn(intervals.filter((_other, index) => index !== position))}
					/>
				))}
				{late && (
					<Row gap="xs">
						<Chip label={`Then until ${late.close}`} icon="moon" tone="info" />
						<RemoveButton
							label={`Remove ${name} hours after midnight`}
							disabled={disabled}
							onPress={() => onChange({ ...night, lateUntil: null })}
						/>
					</Row>
				)}
			</Row>
			{early && (
				<Text size="xs" tone="muted">
					{spansOf([early])} is open from {DAY_NAMES[dayBefore(day)]} night
				</Text>
			)}
		</Column>
	);
}

const createStyles = ({ space }) =>
	StyleSheet.create({
		intervals: { alignItems: "flex-start", columnGap: space.lg },
	});
