import { isOpenAt, withDays } from "@passbell/domain/settings/hours.js";
import { weekAsNights } from "@passbell/domain/settings/nights.js";
import { useState } from "react";
import { MONDAY_FIRST } from "../../constants/weekdays.js";
import { timezoneLabel } from "../../constants/wording.js";
import { useHoursForm } from "../../hooks/useHoursForm.js";
import { useIsKeyboardUp } from "../../hooks/useIsKeyboardUp.js";
import { useIsOffline, useServerTime, useTimezone } from "../../hooks/useWorkspace.js";
import { useOnWriteDone } from "../../hooks/useWrites.js";
import { Chip, Column, ConfirmDialog, Heading, Page, Text } from "../ui/index.js";
import CopyHoursDialog from "./CopyHoursDialog.jsx";
import DayEndOffer from "./DayEndOffer.jsx";
import DayHours from "./DayHours.jsx";
import SaveBar from "./SaveBar.jsx";
import SpecialDays from "./SpecialDays.jsx";
import SplitOffer from "./SplitOffer.jsx";

export default function HoursEditor({ hours }) {
	const form = useHoursForm(hours.days);
	const timezone = useTimezone();
	const isOpenNow = useServerTime((now) => isOpenAt(hours, now, timezone));
	const isLocked = useIsOffline() || form.isSaving;
	const [copiedDay, setCopiedDay] = useState(null);
	const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
	const [savedNights, setSavedNights] = useState([]);
	useOnWriteDone("hours", ({ body }) =>
		setSavedNights(weekAsNights(withDays(hours.days, body.days))),
	);
	// The keyboard takes half of a landscape tablet, so the bar then scrolls with the days.
	const isKeyboardUp = useIsKeyboardUp();
	const saveBar = form.hasEdits && (
		<SaveBar form={form} onDiscard={() => setIsAskingToDiscard(true)} />
	);

	return (
		<>
			<Page>
				<Heading title="Opening hours" detail={`${timezoneLabel(timezone)} time`}>
					{isOpenNow ? <Chip label="Open now" tone="success" /> : <Chip label="Closed now" />}
				</Heading>
				<Text tone="muted">
					The storefront takes orders only for these hours. Type 930 for 09:30, and 24 to close at
					midnight.
				</Text>
				<Column>
					{MONDAY_FIRST.map((day) => (
						<DayHours
							key={day}
							form={form}
							day={day}
							disabled={isLocked}
							onCopy={() => setCopiedDay(day)}
						/>
					))}
				</Column>
				{isKeyboardUp && saveBar}
				<SpecialDays hours={hours} onSaved={setSavedNights} />
			</Page>
			<SplitOffer nights={form.overnights} disabled={isLocked} onSplit={form.changeNights} />
			{!isKeyboardUp && saveBar}
			<DayEndOffer nights={savedNights} onClose={() => setSavedNights([])} />
			{copiedDay !== null && (
				<CopyHoursDialog
					source={form.nights[copiedDay]}
					onCopy={form.changeNights}
					onClose={() => setCopiedDay(null)}
				/>
			)}
			{isAskingToDiscard && (
				<ConfirmDialog
					title="Discard changes?"
					message="The week goes back to the hours that are saved."
					confirmLabel="Discard"
					cancelLabel="Keep editing"
					onConfirm={form.discard}
					onClose={() => setIsAskingToDiscard(false)}
				/>
			)}
		</>
	);
}
