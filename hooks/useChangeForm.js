import {
	itemsIn,
	overtakenItems,
	rowsOf,
	withDishAdded,
	withRowSet,
} from "@passbell/domain/changes/edits.js";
import {
	changeFormSchema,
	changeFrom,
	fieldsOf,
	NOTHING_ENTERED,
} from "@passbell/domain/changes/forms.js";
import { repriced } from "@passbell/domain/changes/repricing.js";
import { useWatch } from "react-hook-form";
import { useHours } from "./useHours.js";
import { useWhileMounted } from "./useWhileMounted.js";
import { useTimezone, useToday, useWorkspace } from "./useWorkspace.js";
import { useYupForm } from "./useYupForm.js";

/**
 * The editor's form, over the order's latest copy. `preview` is that order with the new items.
 * @param options.lineEdits those that it opens with
 */
export function useChangeForm({ order, lineEdits = [], onSaved }) {
	const { orderActions, serverClock } = useWorkspace();
	const hours = useHours();
	const timezone = useTimezone();
	const today = useToday();
	const showSaved = useWhileMounted(onSaved);
	const form = useYupForm({
		schema: changeFormSchema,
		defaultValues: { ...NOTHING_ENTERED, lineEdits },
		async onSubmit() {
			// The checked values can't tell a field that was emptied from one that was left alone.
			const restaurant = { hours, timezone, today, now: serverClock.now() };
			await orderActions.change(order, changeFrom(form.getValues(), order, restaurant));
			showSaved();
		},
	});
	const { lineEdits: edits, ...entered } = useWatch({ control: form.control });
	const setEdits = (next) => form.setValue("lineEdits", next, { shouldDirty: true });
	const rows = rowsOf(order, edits);

	return {
		...form,
		rows,
		ownFields: fieldsOf(order, { timezone, today }),
		preview: repriced(order, { items: itemsIn(rows) }),
		overtaken: overtakenItems(order, edits),
		hasEntries: edits.length > 0 || Object.values(entered).some((value) => value !== null),
		setRow: (row, fields) => setEdits(withRowSet(edits, row, fields)),
		addDish: (dish) => setEdits(withDishAdded(edits, order, dish)),
	};
}
