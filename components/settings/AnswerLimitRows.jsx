import {
	DEFAULT_ANSWER_MINUTES,
	MAX_ANSWER_MINUTES,
	MIN_ANSWER_MINUTES,
} from "@passbell/domain/orders/answering.js";
import { ListRow, Stepper, SwitchRow } from "../ui/index.js";

/** @param props.value minutes, or null for no limit */
export default function AnswerLimitRows({ value, onChange, disabled }) {
	const isOn = Boolean(value);

	return (
		<>
			<SwitchRow
				icon="hourglass-outline"
				title="Answer limit"
				detail="A new order that nobody answers in time is rejected as missed, so that the customer is not left waiting."
				value={isOn}
				disabled={disabled}
				onChange={() => onChange(isOn ? null : DEFAULT_ANSWER_MINUTES)}
			/>
			{isOn && (
				<ListRow
					icon="alarm-outline"
					title="Time to answer"
					detail="Orders that are already waiting keep the time they have."
				>
					<Stepper
						label="time to answer"
						unit="min"
						step={5}
						min={MIN_ANSWER_MINUTES}
						max={MAX_ANSWER_MINUTES}
						value={value}
						disabled={disabled}
						onChange={onChange}
					/>
				</ListRow>
			)}
		</>
	);
}
