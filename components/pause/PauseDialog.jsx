import { PAUSE_MINUTES } from "@passbell/domain/ordering.js";
import { localTime, MINUTE } from "@passbell/domain/time.js";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import {
	useIsOffline,
	useServerTime,
	useTimezone,
	useWorkspace,
} from "../../hooks/useWorkspace.js";
import { useIsWriting } from "../../hooks/useWrites.js";
import { Button, Dialog, Select, Text } from "../ui/index.js";

const DURATIONS = [
	...PAUSE_MINUTES.map((minutes) => ({ value: minutes, label: `${minutes} min` })),
	{ value: null, label: "Until resumed" },
];

export default function PauseDialog({ onClose }) {
	const { ordering } = useWorkspace();
	const isOffline = useIsOffline();
	const timezone = useTimezone();
	const [minutes, setMinutes] = useState(PAUSE_MINUTES[0]);
	const endsAt = useServerTime((now) => minutes && localTime(now + minutes * MINUTE, timezone));
	const isPausing = useIsWriting("pause");
	const [pause] = useAction(() => ordering.pause(minutes).then(onClose));

	const actions = (
		<>
			<Button label="Go back" onPress={onClose} />
			<Button
				primary
				icon="pause"
				label="Pause ordering"
				busy={isPausing}
				disabled={isOffline}
				onPress={pause}
			/>
		</>
	);

	return (
		<Dialog
			title="Pause ordering?"
			tone="danger"
			width={480}
			actions={actions}
			locked={isPausing}
			onClose={onClose}
		>
			<Text size="md">
				Customers won’t be able to place new orders. Those on the board carry on as usual.
			</Text>
			<Select
				label="Pause for"
				options={DURATIONS}
				value={minutes}
				onChange={setMinutes}
				hint={
					endsAt
						? `Ordering resumes by itself at ${endsAt}.`
						: "Ordering stays off until someone taps Resume."
				}
			/>
		</Dialog>
	);
}
