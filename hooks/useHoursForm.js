import { MAX_INTERVALS, withDays } from "@passbell/domain/settings/hours.js";
import { weekFormSchema } from "@passbell/domain/settings/hoursForms.js";
import { changedDays, overnightInterval, weekAsNights } from "@passbell/domain/settings/nights.js";
import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useToast } from "./useToast.js";
import { useWorkspace } from "./useWorkspace.js";
import { useIsWriting, useOnWriteDone } from "./useWrites.js";
import { useYupForm } from "./useYupForm.js";

/**
 * The form holds only the nights that were edited. The others keep following `savedWeek`, so a
 * change made elsewhere shows at once, and neither erases an edit nor is undone by saving.
 */
export function useHoursForm(savedWeek) {
	const { hours } = useWorkspace();
	const toast = useToast();
	const savedNights = weekAsNights(savedWeek);
	const form = useYupForm({
		schema: weekFormSchema,
		mode: "onChange",
		defaultValues: { nights: [] },
		async onSubmit({ nights }) {
			const days = daysChangedBy(nights, savedWeek);
			if (days.length > 0) await hours.saveDays(days);
			else form.reset();
			toast("success", "Opening hours saved");
		},
	});
	const isSaving = useIsWriting("hours");
	// Try again saves the days as they were first sent, so a later edit is still unsaved.
	useOnWriteDone("hours", ({ body }) => {
		const isUnsaved = (night) => daysChangedBy([night], withDays(savedWeek, body.days)).length > 0;
		form.reset({ nights: form.getValues("nights").filter(isUnsaved) }, { keepDefaultValues: true });
	});
	const { field } = useController({ control: form.control, name: "nights" });
	const { errors, isSubmitted } = form.formState;
	// On the way to "22", a "2" reads as 02:00, so a night is not judged until its field is left.
	const [typingDay, setTypingDay] = useState(null);

	const edited = field.value;
	const nights = withDays(savedNights, edited);
	const errorsOn = (day) => errors.nights?.[edited.findIndex((night) => night.day === day)];
	const isCrowded = ({ intervals }) => intervals.length > MAX_INTERVALS;

	function edit(changed, dayBeingTyped) {
		setTypingDay(dayBeingTyped);
		field.onChange(
			withDays(nights, changed).filter((night) => !isEqual(night, savedNights[night.day])),
		);
	}

	return {
		nights,
		hasEdits: edited.length > 0,
		isSubmitted,
		isSaving,
		saveError: form.formError,
		/** The days that have held back a save. */
		faultyDays: isSubmitted ? edited.map(({ day }) => day).filter(errorsOn) : [],
		/** A day that has no room for the late hours of the night before. */
		crowdedDay: changedDays(savedWeek, nights).find(isCrowded)?.day,
		overnights: nights.filter((night) => night.day !== typingDay && overnightInterval(night)),
		errorsOn: (day) => (day === typingDay ? undefined : errorsOn(day)),
		typeInto: (night) => edit([night], night.day),
		changeNights: (changed) => edit(changed, null),
		save: form.submit,
		discard: () => form.reset(),
	};
}

function daysChangedBy(editedNights, week) {
	return changedDays(week, withDays(weekAsNights(week), editedNights));
}
