import { isWaitingForItsTime, soonestFirst } from "@passbell/domain/orders/later.js";
import { specialDayFormSchema } from "@passbell/domain/settings/hoursForms.js";
import { changesForNight, isShutOut } from "@passbell/domain/settings/specialNights.js";
import { addDays } from "@passbell/domain/time.js";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useList } from "./useList.js";
import { useToast } from "./useToast.js";
import { useWhileMounted } from "./useWhileMounted.js";
import { useOrders, useTimezone, useWorkspace } from "./useWorkspace.js";
import { useYupForm } from "./useYupForm.js";

/** @param options.initial `{date, night}` */
export function useSpecialDayForm({ initial, hours, onSaved }) {
	const { saveSpecialDay } = useWorkspace().hours;
	const toast = useToast();
	const showSaved = useWhileMounted(onSaved);
	const form = useYupForm({
		schema: specialDayFormSchema,
		mode: "onChange",
		defaultValues: initial,
		async onSubmit({ date, night }) {
			await saveSpecialDay(changesForNight(date, night, hours));
			toast("success", night ? "Special day saved" : "Special day removed");
			showSaved(night);
		},
	});
	const date = useController({ control: form.control, name: "date" }).field;
	const night = useController({ control: form.control, name: "night" }).field;
	const [isTyping, setIsTyping] = useState(false);

	function edit(changed, isBeingTyped) {
		setIsTyping(isBeingTyped);
		night.onChange(changed);
	}

	return {
		form,
		date: date.value,
		night: night.value,
		changes: changesForNight(date.value, night.value, hours),
		isTyping,
		changeDate: date.onChange,
		typeInto: (changed) => edit(changed, true),
		changeNight: (changed) => edit(changed, false),
	};
}

/** The orders and bookings that these changes to a night would leave outside the opening hours. */
export function useShutOut(changes, hours) {
	const { reservations } = useWorkspace();
	const timezone = useTimezone();
	const open = useOrders((state) => state.open);
	const [{ date }] = changes;
	const days = [useList(reservations.on(date)), useList(reservations.on(addDays(date, 1)))];
	const isOutside = (instant) => isShutOut(instant, { changes, hours, timezone });

	return {
		orders: open
			.filter((order) => isWaitingForItsTime(order) && isOutside(order.requestedFor))
			.sort(soonestFirst),
		bookings: days
			.flatMap(({ data }) => data?.reservations ?? [])
			.filter(({ state, time }) => state === "booked" && isOutside(time)),
		hasAllBookings: days.every(({ data }) => data),
	};
}
