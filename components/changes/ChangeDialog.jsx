import { changesSince, differenceBetween } from "@passbell/domain/changes/record.js";
import { soldOutAmong, soldOutWords } from "@passbell/domain/dishes/soldOut.js";
import { canChange } from "@passbell/domain/orders/status.js";
import { useState } from "react";
import { updatedElsewhere } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";
import { useChangeForm } from "../../hooks/useChangeForm.js";
import { useChangeWords } from "../../hooks/useChanges.js";
import { useSoldOut } from "../../hooks/useDishes.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import Totals from "../orders/Totals.jsx";
import { Button, Column, FormDialog, WithAside } from "../ui/index.js";
import AddDishDialog from "./AddDishDialog.jsx";
import DetailFields from "./DetailFields.jsx";
import LineRow from "./LineRow.jsx";
import MoneyDifference from "./MoneyDifference.jsx";

/** @param props.lineEdits those that it opens with */
export default function ChangeDialog({ order, lineEdits, onClose }) {
	const form = useChangeForm({ order, lineEdits, onSaved: onClose });
	const canWrite = useCanWrite(order.id);
	const warning = useWarning(order, form);
	const [isAdding, setIsAdding] = useState(false);
	const problem = problemWith(order, form.preview);

	function add(dish) {
		form.addDish(dish);
		setIsAdding(false);
	}

	return (
		<>
			<FormDialog
				title={`Change #${order.number}`}
				width={900}
				form={form}
				error={problem}
				warning={!form.isSaving && warning}
				actions={!problem && <MoneyDifference order={order} preview={form.preview} />}
				submitLabel="Save changes"
				disabled={!form.hasEntries || !canWrite || Boolean(problem)}
				onClose={onClose}
			>
				<WithAside aside={<DetailFields order={order} form={form} />}>
					<Column gap="md">
						{form.rows.map((row) => (
							<LineRow key={row.id} row={row} onChange={(fields) => form.setRow(row, fields)} />
						))}
						<Button label="Add a dish" icon="add" tone="brand" onPress={() => setIsAdding(true)} />
						<Totals basket={form.preview} />
					</Column>
				</WithAside>
			</FormDialog>
			{isAdding && <AddDishDialog order={order} onAdd={add} onClose={() => setIsAdding(false)} />}
		</>
	);
}

function problemWith(order, preview) {
	if (!canChange(order)) return updatedElsewhere(order);
	if (preview.items.length > 0) return null;
	return `The last dish can’t be removed. ${order.status === "new" ? "Reject" : "Cancel"} the order instead.`;
}

function useWarning(order, { preview, overtaken }) {
	const [openedAt] = useState(order.version);
	const wordsOf = useChangeWords();
	const soldOut = useSoldOut(order.requestedFor);
	const elsewhere = changesSince(openedAt, order).flatMap(wordsOf);
	const added = differenceBetween(order, preview).lines.filter(({ was, qty }) => qty > was);
	const lacking = soldOutAmong(added, soldOut);

	return dotted(
		elsewhere.length > 0 && `Updated elsewhere: ${dotted(...elsewhere)}`,
		...overtaken.map(({ name }) => `Your change to ${name} no longer applies`),
		lacking.length > 0 && soldOutWords(lacking),
		added.length > 0 && order.status === "ready" && "It goes back to the kitchen",
	);
}
