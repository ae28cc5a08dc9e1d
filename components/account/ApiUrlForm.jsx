import { apiUrlFormSchema } from "@passbell/domain/connection.js";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { useFormAction, useYupForm } from "../../hooks/useYupForm.js";
import { Banner, Button, Column, FormError, Row, TextField } from "../ui/index.js";

/** Calls `onSave(apiUrl)` only with an address at which a Passbell server has just answered. */
export default function ApiUrlForm({ saveLabel, onSave }) {
	const { session } = useTablet();
	const savedUrl = useSession((state) => state.apiUrl);
	const [connectedText, setConnectedText] = useState(null);

	const form = useYupForm({
		schema: apiUrlFormSchema,
		defaultValues: { apiUrl: savedUrl ?? "" },
		async onSubmit({ apiUrl }) {
			await session.testApiUrl(apiUrl);
			await onSave(apiUrl);
		},
	});
	const typedText = useWatch({ control: form.control, name: "apiUrl" });
	const [test, isTesting] = useFormAction(form, async ({ apiUrl }) => {
		setConnectedText(null);
		await session.testApiUrl(apiUrl);
		setConnectedText(typedText);
	});

	return (
		<Column gap="lg">
			<TextField
				control={form.control}
				name="apiUrl"
				editable={!form.isSaving && !isTesting}
				label="API URL"
				placeholder="https://api.example.com"
				inputMode="url"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="go"
				onSubmitEditing={form.submit}
			/>
			<FormError message={form.formError} />
			{connectedText === typedText && !form.formError && (
				<Banner inset tone="success" icon="checkmark-circle" message="Connected" />
			)}
			<Row wrap spread>
				<Button label="Test connection" icon="pulse" busy={isTesting} onPress={test} />
				<Button primary label={saveLabel} busy={form.isSaving} onPress={form.submit} />
			</Row>
		</Column>
	);
}
