import { spansOf } from "@passbell/domain/settings/hours.js";
import { overnightInterval, splitAtMidnight } from "@passbell/domain/settings/nights.js";
import { DAY_NAMES } from "../../constants/weekdays.js";
import { Banner, Button } from "../ui/index.js";

/** It stands outside the part that scrolls, as the row that it is about may be at the very edge. */
export default function SplitOffer({ nights, disabled, onSplit }) {
	if (nights.length === 0) return null;
	const named = (night) => `${DAY_NAMES[night.day]} ${spansOf([overnightInterval(night)])}`;

	return (
		<Banner icon="moon" message={`Past midnight: ${nights.map(named).join(", ")}`}>
			<Button
				label="Split at midnight"
				tone="brand"
				disabled={disabled}
				onPress={() => onSplit(nights.map(splitAtMidnight))}
			/>
		</Banner>
	);
}
