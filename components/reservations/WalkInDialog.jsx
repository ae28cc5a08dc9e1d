import { walkInFormSchema, walkInFormValues } from "@passbell/domain/reservations/form.js";
import { toIso } from "@passbell/domain/time.js";
import { useEndOfMinute } from "../../hooks/useReservationLists.js";
import { useReservationSave } from "../../hooks/useReservations.js";
import { useTableChoice } from "../../hooks/useTables.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useIsOffline } from "../../hooks/useWorkspace.js";
import { useYupForm } from "../../hooks/useYupForm.js";
import { FormDialog, TextField } from "../ui/index.js";
import FieldRow from "./FieldRow.jsx";
import PartySizeField from "./PartySizeField.jsx";
import TableField from "./TableField.jsx";

/** @param props.reservation the walk-in to edit; one with no id is added */
export default function WalkInDialog({ reservation, onSaved, onClose }) {
	const { id } = reservation;
	const isOffline = useIsOffline();
	const save = useReservationSave(reservation);
	const showSaved = useWhileMounted(onSaved);
	const form = useYupForm({
		schema: walkInFormSchema,
		defaultValues: walkInFormValues(reservation),
		onSubmit: async (values) => showSaved(await save({ ...values, kind: "walkin" })),
	});
	const { control } = form;
	const now = toIso(useEndOfMinute());
	const party = { state: "seated", time: now, seatedAt: now, ...reservation };
	const { tables, warning } = useTableChoice(control, party);

	return (
		<FormDialog
			title={id ? "Edit walk-in" : "Add walk-in"}
			tone="info"
			width={680}
			form={form}
			warning={warning}
			submitLabel={id ? "Save walk-in" : "Seat party"}
			disabled={isOffline}
			onClose={onClose}
		>
			<PartySizeField control={control} />
			<TableField onlyFree control={control} tables={tables} />
			<FieldRow>
				<TextField
					control={control}
					name="name"
					label="Name (optional)"
					autoCapitalize="words"
					autoCorrect={false}
				/>
				<TextField control={control} name="note" label="Note (optional)" />
			</FieldRow>
		</FormDialog>
	);
}
