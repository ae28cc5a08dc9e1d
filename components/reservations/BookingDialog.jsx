import {
	bookingFields,
	bookingFormSchema,
	bookingFormValues,
	bookingTime,
} from "@passbell/domain/reservations/form.js";
import { startOfMinute } from "@passbell/domain/time.js";
import { useController, useWatch } from "react-hook-form";
import { useHours } from "../../hooks/useHours.js";
import { useReservationSave } from "../../hooks/useReservations.js";
import { useTableChoice } from "../../hooks/useTables.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useIsOffline, useServerTime, useTimezone } from "../../hooks/useWorkspace.js";
import { useYupForm } from "../../hooks/useYupForm.js";
import { DayButton } from "../days/index.js";
import { Field, FormDialog, TextField } from "../ui/index.js";
import FieldRow from "./FieldRow.jsx";
import PartySizeField from "./PartySizeField.jsx";
import TableField from "./TableField.jsx";

/** @param props.reservation the booking to edit; one with no id is added, on its `date` */
export default function BookingDialog({ reservation, onSaved, onClose }) {
	const { id, state = "booked" } = reservation;
	const isOffline = useIsOffline();
	const timezone = useTimezone();
	const context = { timezone, hours: useHours(), now: useServerTime(startOfMinute) };
	const save = useReservationSave(reservation);
	const showSaved = useWhileMounted(onSaved);
	const form = useYupForm({
		schema: bookingFormSchema,
		defaultValues: bookingFormValues(reservation, timezone),
		onSubmit: async (values) => showSaved(await save(bookingFields(values, reservation, context))),
	});
	const { control } = form;
	const { value: date, onChange: setDate } = useController({ control, name: "date" }).field;
	const typedTime = useWatch({ control, name: "time" });
	const { time } = bookingTime({ date, time: typedTime }, reservation, context);
	const { tables, warning } = useTableChoice(control, { ...reservation, state, time }, date);

	return (
		<FormDialog
			title={id ? "Edit booking" : "Add booking"}
			width={820}
			form={form}
			warning={warning}
			submitLabel="Save booking"
			disabled={isOffline}
			onClose={onClose}
		>
			<FieldRow>
				<Field label="Date">
					<DayButton isShort date={date} disabled={state === "seated"} onChange={setDate} />
				</Field>
				<TextField
					control={control}
					name="time"
					label="Time"
					placeholder="19:30 or 7:30 pm"
					keyboardType="numbers-and-punctuation"
					autoCapitalize="none"
					autoCorrect={false}
				/>
				<TextField
					control={control}
					name="name"
					label="Name"
					autoCapitalize="words"
					autoCorrect={false}
				/>
			</FieldRow>
			<PartySizeField control={control} />
			<FieldRow>
				<TextField control={control} name="phone" label="Phone (optional)" inputMode="tel" />
				<TextField control={control} name="note" label="Note (optional)" />
			</FieldRow>
			<TableField control={control} tables={tables} />
		</FormDialog>
	);
}
