import { dayEndTime, LATEST_DAY_END } from "@passbell/domain/businessDay.js";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { MAX_PREP_MINUTES, MIN_PREP_MINUTES } from "@passbell/domain/orders/promise.js";
import { useStore } from "zustand";
import { useIsOffline, useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { Heading, ListRow, Page, Stepper, SwitchRow } from "../ui/index.js";
import AnswerLimitRows from "./AnswerLimitRows.jsx";

export default function WorkflowSection() {
	const { workflow } = useWorkspace();
	const { pending } = useStore(workflow);
	const isSaving = Object.keys(pending).length > 0;
	const saved = useTenant((tenant) => tenant.workflow);
	const isOffline = useIsOffline();

	const controlOf = (name) => ({
		value: { ...DEFAULT_WORKFLOW, ...saved, ...pending }[name],
		disabled: isOffline,
		onChange: (value) => workflow.change({ [name]: value }),
	});

	return (
		<Page>
			<Heading title="Workflow" detail={isSaving ? "Saving…" : "For every tablet"} />
			<SwitchRow
				icon="flash-outline"
				title="Auto-accept"
				detail="New orders go straight to Accepted, with one chime instead of the alarm."
				{...controlOf("autoAccept")}
			/>
			<ListRow
				icon="timer-outline"
				title="Default prep time"
				detail="What the customer is promised when an order is accepted."
			>
				<Stepper
					label="default prep time"
					unit="min"
					step={5}
					min={MIN_PREP_MINUTES}
					max={MAX_PREP_MINUTES}
					{...controlOf("defaultPrepMinutes")}
				/>
			</ListRow>
			<SwitchRow
				icon="flame-outline"
				title="Preparing step"
				detail="A lane between Accepted and Ready, for orders that the kitchen has started."
				{...controlOf("usePreparing")}
			/>
			<SwitchRow
				icon="eye-off-outline"
				title="Pause when unwatched"
				detail="After 5 minutes with no tablet connected, the storefront takes only orders for later, until one is back. Turn it off if you work from the web admin."
				{...controlOf("pauseWhenUnwatched")}
			/>
			<AnswerLimitRows {...controlOf("answerMinutes")} />
			<ListRow
				icon="moon-outline"
				title="Day ends at"
				detail="If you trade past midnight, orders and money up to this time count with the evening before: on the board, in Sales and in the day report."
			>
				<Stepper
					label="the day’s end"
					min={0}
					max={LATEST_DAY_END}
					format={dayEndTime}
					{...controlOf("dayEndsAt")}
				/>
			</ListRow>
		</Page>
	);
}
