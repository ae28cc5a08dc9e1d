import { receiptFormSchema } from "@passbell/domain/forms.js";
import { useList } from "../../hooks/useList.js";
import { usePrinting } from "../../hooks/usePrinting.js";
import { useToast } from "../../hooks/useToast.js";
import { useCanWrite, useIsWriting } from "../../hooks/useWrites.js";
import { useYupForm } from "../../hooks/useYupForm.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { Button, Card, FormError, Heading, Page, Text, TextField } from "../ui/index.js";

export default function ReceiptSection() {
	const { receiptWords } = usePrinting();
	const { data } = useList(receiptWords);

	if (!data) return <NotLoaded list={receiptWords} what="receipt’s text" />;
	return (
		<>
			<OutOfDateBanner list={receiptWords} what="the receipt’s text" />
			<ReceiptForm saved={data} />
		</>
	);
}

/** A field that has not been edited follows `saved`, and is not sent. */
function ReceiptForm({ saved }) {
	const { receiptWords } = usePrinting();
	const toast = useToast();
	const canWrite = useCanWrite("receipt");
	const isSaving = useIsWriting("receipt");
	const form = useYupForm({
		schema: receiptFormSchema,
		values: saved,
		resetOptions: { keepDirtyValues: true },
		async onSubmit(typed) {
			const edited = Object.entries(typed).filter(([name]) => form.formState.dirtyFields[name]);
			await receiptWords.save(Object.fromEntries(edited));
			form.reset(receiptWords.read(), { keepDirtyValues: false });
			toast("success", "Receipt saved");
		},
	});
	const hasEdits = Object.keys(form.formState.dirtyFields).length > 0;
	const fieldProps = { control: form.control, multiline: true, editable: canWrite };

	return (
		<Page>
			<Heading title="Receipt">
				<Button
					primary
					label="Save receipt"
					busy={isSaving}
					disabled={!hasEdits || !canWrite}
					onPress={form.submit}
				/>
			</Heading>
			<FormError message={form.formError} />
			<Text tone="muted">
				A receipt is for the bag and the driver, with prices and what is left to collect. Print one
				with Reprint, or give an auto-print rule the receipt layout.
			</Text>
			<Card gap="lg">
				<TextField
					name="header"
					label="Header"
					hint="Under the restaurant’s name: its address and VAT number, say."
					{...fieldProps}
				/>
				<TextField name="footer" label="Footer" hint="At the very end." {...fieldProps} />
			</Card>
		</Page>
	);
}
