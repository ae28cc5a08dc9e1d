import { MAX_INTERVALS } from "@passbell/domain/settings/hours.js";
import { BLANK_INTERVAL, CLOSED_NIGHT } from "@passbell/domain/settings/nights.js";
import { nightOn, usualNightOn } from "@passbell/domain/settings/specialNights.js";
import { addDays, weekday } from "@passbell/domain/time.js";
import { StyleSheet } from "react-native";
import { Button, Choices, Column, Row } from "../ui/index.js";
import NightFields from "./NightFields.jsx";

const KINDS = [
	{ value: "closed", label: "Closed" },
	{ value: "other", label: "Other hours" },
];
const USUAL = { value: "usual", label: "Usual hours" };

/** @param props.special from `useSpecialDayForm` */
export default function SpecialNightFields({ special, hours, canBeUsual }) {
	const { form, date, night, changeNight } = special;
	const { errors, isSubmitted } = form.formState;
	const kind = kindOf(night);

	function choose(chosen) {
		const usual = usualNightOn(date, hours);
		const other = kindOf(usual) === "other" ? usual : withBlankInterval(usual);
		if (chosen !== kind) changeNight({ closed: CLOSED_NIGHT, other, usual: null }[chosen]);
	}

	return (
		<>
			<Choices
				label="Hours"
				options={canBeUsual ? [...KINDS, USUAL] : KINDS}
				value={kind}
				onChange={choose}
			/>
			{kind === "other" && (
				<Row style={styles.row}>
					<Column grow>
						<NightFields
							day={weekday(date)}
							name="Special day"
							night={night}
							nightBefore={nightOn(addDays(date, -1), hours)}
							errors={special.isTyping ? undefined : errors.night}
							isSubmitted={isSubmitted}
							onType={special.typeInto}
							onChange={changeNight}
						/>
					</Column>
					<Button
						iconOnly
						icon="add"
						label="Add hours on the special day"
						disabled={night.intervals.length >= MAX_INTERVALS}
						onPress={() => changeNight(withBlankInterval(night))}
					/>
				</Row>
			)}
		</>
	);
}

function kindOf(night) {
	if (!night) return "usual";
	return night.intervals.length > 0 ? "other" : "closed";
}

function withBlankInterval(night) {
	return { ...night, intervals: [...night.intervals, BLANK_INTERVAL] };
}

const styles = StyleSheet.create({
	row: { alignItems: "flex-start" },
});
