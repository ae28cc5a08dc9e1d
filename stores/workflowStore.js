import { dayEndTime } from "@passbell/domain/businessDay.js";
import { Refusal } from "@passbell/domain/refusal.js";
import { createStore } from "zustand/vanilla";

const turning = (title) => (isOn) => `Turn ${title} ${isOn ? "on" : "off"}`;

/** What staff would call a change of each field. */
const WRITE_NAMES = {
	autoAccept: turning("Auto-accept"),
	defaultPrepMinutes: (minutes) => `Set the default prep time to ${minutes} min`,
	usePreparing: turning("the Preparing step"),
	pauseWhenUnwatched: turning("Pause when unwatched"),
	answerMinutes: (minutes) =>
		minutes ? `Set the answer limit to ${minutes} min` : "Turn the answer limit off",
	dayEndsAt: (hour) => `End the day at ${dayEndTime(hour)}`,
};

/** `pending` holds the fields on their way to the server. The saved ones are part of the tenant. */
export function createWorkflowStore({ write, tenant }) {
	const store = createStore(() => ({ pending: {} }));

	async function save(field, value) {
		try {
			const workflow = await write({
				name: WRITE_NAMES[field](value),
				call: "saveWorkflow",
				subjectId: "workflow",
				body: { [field]: value },
			});
			tenant.receive({ ...tenant.getState().tenant, workflow });
		} catch (error) {
			// The notice strip has it.
			if (!(error instanceof Refusal)) throw error;
		}
	}

	/** One save of a field at a time, or the slower of two would undo the other. */
	async function changeField([field, value]) {
		const { pending } = store.getState();
		store.setState({ pending: { ...pending, [field]: value } });
		if (field in pending) return;

		let sent;
		while (sent !== store.getState().pending[field]) {
			sent = store.getState().pending[field];
			await save(field, sent);
		}
		const { [field]: _saved, ...others } = store.getState().pending;
		store.setState({ pending: others });
	}

	return { ...store, change: (fields) => Promise.all(Object.entries(fields).map(changeField)) };
}
