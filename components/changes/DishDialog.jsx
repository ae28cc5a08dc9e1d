import { dishFormSchema } from "@passbell/domain/changes/forms.js";
import { categoriesIn } from "@passbell/domain/dishes/catalogue.js";
import { amountAsTyped } from "@passbell/domain/typedAmount.js";
import { useController } from "react-hook-form";
import { useList } from "../../hooks/useList.js";
import { useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { useYupForm } from "../../hooks/useYupForm.js";
import { Choices, Field, FormDialog, TextField } from "../ui/index.js";

/** A line's note and, for a dish that is being added, its name, price and category. */
export default function DishDialog({ dish, isNew, onSave, onClose }) {
	const tenant = useTenant();
	const form = useYupForm({
		schema: dishFormSchema(tenant),
		defaultValues: {
			name: dish.name,
			unitPrice: dish.unitPrice === undefined ? "" : amountAsTyped(dish.unitPrice, tenant),
			note: dish.note ?? "",
			category: dish.category ?? null,
		},
		onSubmit: onSave,
	});
	const { control } = form;

	return (
		<FormDialog
			title={isNew ? "New dish" : dish.name}
			form={form}
			submitLabel="Done"
			onClose={onClose}
		>
			{isNew && (
				<>
					<TextField control={control} name="name" label="Name" />
					<TextField
						control={control}
						name="unitPrice"
						label={`Price of one (${tenant.currency})`}
						inputMode="decimal"
					/>
				</>
			)}
			<TextField control={control} name="note" label="Note for the kitchen" />
			{isNew && <CategoryField control={control} />}
		</FormDialog>
	);
}

function CategoryField({ control }) {
	const { data } = useList(useWorkspace().dishes.catalogue);
	const { value, onChange } = useController({ control, name: "category" }).field;
	const categories = categoriesIn(data?.dishes ?? []);
	if (categories.length === 0) return null;

	const options = [...categories, null].map((name) => ({ value: name, label: name ?? "None" }));
	return (
		<Field label="Category" hint="With none, it prints at every station.">
			<Choices label="Category" options={options} value={value} onChange={onChange} />
		</Field>
	);
}
