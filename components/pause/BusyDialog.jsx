import { localTime, MINUTE } from "@passbell/domain/time.js";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useBusySpell } from "../../hooks/useOrdering.js";
import { useServerTime, useTenant, useTimezone, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Banner, Button, Chip, Choices, Dialog, Field } from "../ui/index.js";

const EXTRAS = [10, 20, 30, 45].map((minutes) => ({ value: minutes, label: `+${minutes} min` }));
const DURATIONS = [
	{ value: 30, label: "30 min" },
	{ value: 60, label: "1 hour" },
	{ value: 120, label: "2 hours" },
	{ value: 240, label: "4 hours" },
];
const USUAL_DURATION = 60;

export default function BusyDialog({ onClose }) {
	const { ordering } = useWorkspace();
	const canWrite = useCanWrite("busy");
	const timezone = useTimezone();
	const spell = useBusySpell();
	const usualMinutes = useTenant((tenant) => tenant.workflow.defaultPrepMinutes);
	const [extraMinutes, setExtraMinutes] = useState(spell?.extraMinutes ?? 10);
	const [chosenMinutes, setMinutes] = useState(undefined);
	// With no length, a spell that is on keeps its end.
	const minutes = spell ? chosenMinutes : (chosenMinutes ?? USUAL_DURATION);
	const sameEnd = spell ? [{ value: undefined, label: `Until ${spell.endsAt}` }] : [];
	const endsAt = useServerTime((now) =>
		minutes ? localTime(now + minutes * MINUTE, timezone) : spell.endsAt,
	);
	const [start, isStarting] = useAction(() =>
		ordering.startBusy({ extraMinutes, minutes }).then(onClose),
	);
	const [end, isEnding] = useAction(() => ordering.endBusy().then(onClose));

	const actions = (
		<>
			{spell ? (
				<Button label="End busy mode" busy={isEnding} disabled={!canWrite} onPress={end} />
			) : (
				<Button label="Go back" onPress={onClose} />
			)}
			<Button
				primary
				label={spell ? "Update" : "Start busy mode"}
				busy={isStarting}
				disabled={!canWrite}
				onPress={start}
			/>
		</>
	);

	return (
		<Dialog
			title="Busy mode"
			chips={spell && <Chip label={`On until ${spell.endsAt}`} tone="brand" />}
			width={spell ? 560 : 480}
			actions={actions}
			locked={isStarting || isEnding}
			onClose={onClose}
		>
			<Field label="Extra prep time">
				<Choices
					label="Extra prep time"
					options={EXTRAS}
					value={extraMinutes}
					onChange={setExtraMinutes}
				/>
			</Field>
			<Field label="How long">
				<Choices
					label="How long"
					options={[...sameEnd, ...DURATIONS]}
					value={minutes}
					onChange={setMinutes}
				/>
			</Field>
			<Banner
				inset
				icon="flame"
				message={`Until ${endsAt}, new orders are promised in ${usualMinutes + extraMinutes} min instead of ${usualMinutes}.`}
			/>
		</Dialog>
	);
}
