import { dayEndTime } from "@passbell/domain/businessDay.js";
import { laterDayEndFor } from "@passbell/domain/settings/nights.js";
import { useIsOffline, useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, Dialog, Text } from "../ui/index.js";

/** Appears if one of the `nights` that were just saved runs past the day's end. */
export default function DayEndOffer({ nights, onClose }) {
	const { workflow } = useWorkspace();
	const dayEndsAt = useTenant((tenant) => tenant.workflow.dayEndsAt);
	const isOffline = useIsOffline();
	const offered = laterDayEndFor(nights, dayEndsAt);
	if (offered === null) return null;

	const [current, later] = [dayEndTime(dayEndsAt), dayEndTime(offered)];

	function accept() {
		onClose();
		workflow.change({ dayEndsAt: offered });
	}

	const actions = (
		<>
			<Button label={`Keep ${current}`} onPress={onClose} />
			<Button primary label={`End the day at ${later}`} disabled={isOffline} onPress={accept} />
		</>
	);

	return (
		<Dialog title={`End the day at ${later}?`} actions={actions} onClose={onClose}>
			<Text size="md">
				You are still open when your day ends at {current}, so one night’s orders and money are
				split between two days. Ending it at {later} keeps them together on the board, in Sales and
				in the day report.
			</Text>
			<Text tone="muted">You can change this later in Workflow.</Text>
		</Dialog>
	);
}
