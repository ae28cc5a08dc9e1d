import { reasonFormSchema } from "@passbell/domain/forms.js";
import { amountPaid } from "@passbell/domain/orders/balance.js";
import { useWatch } from "react-hook-form";
import { updatedElsewhere } from "../../constants/orderLabels.js";
import { useMoney } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { useYupForm } from "../../hooks/useYupForm.js";
import { SoldOutOffer } from "../dishes/index.js";
import { Choices, FormDialog, TextField } from "../ui/index.js";

const SOLD_OUT = /sold[\s-]*out|out of stock/i;

/**
 * Asks why an order is rejected or cancelled. Confirm stays disabled until there is a reason.
 * @param props.isAllowed false once the order has moved to a status that rules the action out
 * @param props.onRemove is given the place of a sold-out item that is to go instead of the order
 */
export default function ReasonDialog({
	title,
	order,
	isAllowed,
	quickReasons,
	onConfirm,
	onRemove,
	onClose,
}) {
	const money = useMoney();
	const canWrite = useCanWrite(order.id);
	const form = useYupForm({
		schema: reasonFormSchema,
		defaultValues: { reason: "" },
		async onSubmit(values) {
			await onConfirm(values.reason);
			onClose();
		},
	});
	const reason = useWatch({ control: form.control, name: "reason" });
	const paid = amountPaid(order);

	return (
		<FormDialog
			title={title}
			tone="danger"
			width={680}
			form={form}
			error={!isAllowed && !form.isSaving && updatedElsewhere(order)}
			warning={paid > 0 && `Already paid: a refund of ${money(paid)} will be due.`}
			submitLabel="Confirm"
			disabled={reason.trim() === "" || !canWrite || !isAllowed}
			onClose={onClose}
		>
			<Choices
				label="Quick reasons"
				options={quickReasons.map((words) => ({ value: words, label: words }))}
				value={reason}
				onChange={(words) => form.setValue("reason", words, { shouldValidate: true })}
			/>
			<TextField
				control={form.control}
				name="reason"
				label="Reason"
				placeholder="Choose one above, or type your own"
				hint="The customer can see this."
			/>
			{SOLD_OUT.test(reason) && <SoldOutOffer order={order} onRemove={onRemove} />}
		</FormDialog>
	);
}
