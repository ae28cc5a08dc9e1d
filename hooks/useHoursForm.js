import { tidyInterval, withDays } from "@passbell/domain/settings/hoursEditing.js";
import { hoursFormSchema } from "@passbell/domain/forms.js";
import isEqual from "fast-deep-equal";
import { useController } from "react-hook-form";
import { useToast } from "./useToast.js";
import { useWorkspace } from "./useWorkspace.js";
import { useIsWriting, useOnWriteDone } from "./useWrites.js";
import { useYupForm } from "./useYupForm.js";

/**
 * The form holds only the days that were edited. The others keep following `savedWeek`, so a change
 * made elsewhere shows at once, and neither erases an edit nor is undone by saving.
 */
export function useHoursForm(savedWeek) {
	const { hours } = useWorkspace();
	const toast = useToast();
	const form = useYupForm({
		schema: hoursFormSchema,
		mode: "onChange",
		defaultValues: { days: [] },
		async onSubmit({ days }) {
			await hours.saveDays(days);
			toast("success", "Opening hours saved");
		},
	});
	const isSaving = useIsWriting("hours");
	// Try again saves the days as they were first sent, so a later edit is still unsaved.
	useOnWriteDone("hours", ({ body }) => {
		const isUnsaved = ({ day, intervals }) =>
			!body.days.some((sent) => isEqual(sent, { day, intervals: intervals.map(tidyInterval) }));
		form.reset({ days: form.getValues("days").filter(isUnsaved) }, { keepDefaultValues: true });
	});
	const { field } = useController({ control: form.control, name: "days" });
	const { errors, isSubmitted } = form.formState;
	const editedDays = field.value;
	const week = withDays(savedWeek, editedDays);
	const errorsOn = (day) => errors.days?.[editedDays.findIndex((edited) => edited.day === day)];

	return {
		week,
		hasEdits: editedDays.length > 0,
		isSaving,
		saveError: form.formError,
		/** The days that have held back a save. */
		faultyDays: isSubmitted ? editedDays.map(({ day }) => day).filter(errorsOn) : [],
		save: form.submit,
		discard: () => form.reset(),

		/** @param {{day: number, intervals: object[]}[]} days */
		changeDays(days) {
			field.onChange(withDays(week, days).filter((entry) => !isEqual(entry, savedWeek[entry.day])));
		},

		/** What is wrong with an interval's `open` and `close`. A blank time is no fault until Save. */
		faultsIn(day, position) {
			const faults = errorsOn(day)?.intervals?.[position];
			const typed = week[day].intervals[position];
			const faultOf = (end) => (typed[end] || isSubmitted ? faults?.[end]?.message : undefined);
			return { open: faultOf("open"), close: faultOf("close") };
		},
	};
}
