import { dayEndTime } from "@passbell/domain/businessDay.js";
import { withDays } from "@passbell/domain/settings/hours.js";
import { laterDayEndFor } from "@passbell/domain/settings/nights.js";
import { useState } from "react";
import { useIsOffline, useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { useOnWriteDone } from "../../hooks/useWrites.js";
import { Button, Dialog, Text } from "../ui/index.js";

/** Appears once hours have been saved that run past the day's end. */
export default function DayEndOffer({ week }) {
	const { workflow } = useWorkspace();
	const dayEndsAt = useTenant((tenant) => tenant.workflow.dayEndsAt);
	const isOffline = useIsOffline();
	const [offered, setOffered] = useState(null);
	useOnWriteDone("hours", ({ body }) =>
		setOffered(laterDayEndFor(withDays(week, body.days), dayEndsAt)),
	);
	if (offered === null) return null;

	const [current, later] = [dayEndTime(dayEndsAt), dayEndTime(offered)];
	const close = () => setOffered(null);

	function accept() {
		close();
		workflow.change({ dayEndsAt: offered });
	}

	const actions = (
		<>
			<Button label={`Keep ${current}`} onPress={close} />
			<Button primary label={`End the day at ${later}`} disabled={isOffline} onPress={accept} />
		</>
	);

	return (
		<Dialog title={`End the day at ${later}?`} actions={actions} onClose={close}>
			<Text size="md">
				You are still open when your day ends at {current}, so one night’s orders and money are
				split between two days. Ending it at {later} keeps them together on the board, in Sales and
				in the day report.
			</Text>
			<Text tone="muted">You can change this later in Workflow.</Text>
		</Dialog>
	);
}
