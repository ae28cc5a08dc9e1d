import { MAX_INTERVALS } from "@passbell/domain/settings/hours.js";
import { overnightInterval, splitAtMidnight } from "@passbell/domain/settings/nights.js";
import { isSpecial, nightOn } from "@passbell/domain/settings/specialNights.js";
import { weekday } from "@passbell/domain/time.js";
import { counted, dayName } from "../../constants/wording.js";
import { useShutOut, useSpecialDayForm } from "../../hooks/useSpecialDayForm.js";
import { useIsOffline, useToday } from "../../hooks/useWorkspace.js";
import { DayButton } from "../days/index.js";
import { Button, Field, FormDialog } from "../ui/index.js";
import ShutOutList from "./ShutOutList.jsx";
import SpecialNightFields from "./SpecialNightFields.jsx";
import { nightLabel, tooManyIntervals } from "./wording.js";

/** @param props.initial `{date, night}` */
export default function SpecialDayDialog({ initial, isNew, hours, onSaved, onClose }) {
	const today = useToday();
	const isOffline = useIsOffline();
	const special = useSpecialDayForm({
		initial,
		hours,
		onSaved(saved) {
			onClose();
			if (saved) onSaved([saved]);
		},
	});
	const { form, date, night, changes } = special;
	const shutOut = useShutOut(changes, hours);
	const hasSoundTimes = !form.formState.errors.night;
	const error = obstacleTo(changes, today);
	const canSplit = !special.isTyping && night && overnightInterval(night);
	const split = () => special.changeNight(splitAtMidnight(night));
	const standing = isSpecial(date, hours) ? "Already a special day" : "Usually";

	return (
		<FormDialog
			title={isNew ? "Add special day" : dayName(date, today)}
			width={720}
			form={form}
			error={error}
			warning={hasSoundTimes && warningOf(shutOut)}
			actions={canSplit && <Button label="Split at midnight" tone="brand" onPress={split} />}
			submitLabel="Save day"
			disabled={isOffline || Boolean(error)}
			onClose={onClose}
		>
			{isNew && (
				<Field label="Day" hint={`${standing}: ${nightLabel(nightOn(date, hours))}`}>
					<DayButton date={date} onChange={special.changeDate} />
				</Field>
			)}
			<SpecialNightFields special={special} hours={hours} canBeUsual={!isNew} />
			{hasSoundTimes && <ShutOutList {...shutOut} />}
		</FormDialog>
	);
}

function obstacleTo(changes, today) {
	if (changes[0].date < today) return "That day has passed";
	const crowded = changes.find(({ intervals }) => intervals?.length > MAX_INTERVALS);
	return crowded && tooManyIntervals(weekday(crowded.date));
}

function warningOf({ orders, bookings }) {
	const counts = [
		orders.length > 0 && counted(orders.length, "order"),
		bookings.length > 0 && counted(bookings.length, "booking"),
	].filter(Boolean);
	if (counts.length === 0) return undefined;
	return `You will be closed for ${counts.join(" and ")}. Saving cancels nothing.`;
}
