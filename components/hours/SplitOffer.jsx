import { DAY_END, MAX_INTERVALS } from "@passbell/domain/settings/hours.js";
import { dayAfter } from "@passbell/domain/settings/hoursEditing.js";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { Button, Text } from "../ui/index.js";

/** @param props.split from `overnightSplit` */
export default function SplitOffer({ day, split: { days, carried, fits }, disabled, onSplit }) {
	const nextDay = DAY_NAMES[dayAfter(day)];

	return (
		<>
			{carried && (
				<Text size="xs" tone="muted">
					{carried.open}–{carried.close} belongs to {nextDay}.
					{!fits && ` Remove one of its ${MAX_INTERVALS} intervals to make room.`}
				</Text>
			)}
			<Button
				label={carried ? "Split at midnight" : `Close at ${DAY_END}`}
				icon="moon-outline"
				tone="brand"
				disabled={disabled || !fits}
				onPress={() => onSplit(days)}
			/>
		</>
	);
}
