import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { useAction } from "./useAction.js";
import { useErrorMessage } from "./useErrorMessage.js";

/** react-hook-form's `useForm`, checked by a yup schema, plus `submit`, `isSaving` and `formError`. */
export function useYupForm({ schema, onSubmit, ...options }) {
	const form = useForm({ ...options, resolver: yupResolver(schema) });
	const [submit, isSaving] = useFormAction(form, onSubmit);
	return { ...form, submit, isSaving, formError: form.formState.errors.root?.message };
}

/**
 * `[run, isRunning]` for an action on a form's valid values. When it fails, what was typed stays:
 * the server's complaints go beside their fields, and any other failure becomes `formError`.
 */
export function useFormAction(form, action) {
	const messageFor = useErrorMessage();

	async function runOnValues(values) {
		try {
			await action(values);
		} catch (error) {
			const complaints = Object.entries(error.fields ?? {}).filter(
				([name]) => form.getValues(name) !== undefined,
			);
			complaints.forEach(([name, message]) => form.setError(name, { message }));
			if (complaints.length === 0) form.setError("root", { message: messageFor(error) });
		}
	}

	return useAction(() => form.handleSubmit(runOnValues)());
}
