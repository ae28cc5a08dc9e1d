import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { dotted } from "../constants/wording.js";
import { useAction } from "./useAction.js";
import { useErrorMessage } from "./useErrorMessage.js";

/**
 * react-hook-form's `useForm`, checked by a yup schema, plus `submit`, `isSaving` and `formError`.
 * `fieldErrors` repeats the fields' own errors in one line, as those may be scrolled away.
 */
export function useYupForm({ schema, onSubmit, ...options }) {
	const form = useForm({ ...options, resolver: yupResolver(schema) });
	const [submit, isSaving] = useFormAction(form, onSubmit);
	const { root, ...errors } = form.formState.errors;
	const complaints = dotted(...Object.values(errors).map(({ message }) => message));
	const fieldErrors = complaints ? `Not saved: ${complaints}` : undefined;
	return { ...form, submit, isSaving, formError: root?.message, fieldErrors };
}

/**
 * `[run, isRunning]` for an action on a form's valid values. When it fails, what was typed stays:
 * the server's complaints go beside their fields, and any other failure becomes `formError`.
 */
export function useFormAction(form, action) {
	const messageFor = useErrorMessage();

	const [runOnValues, isRunning] = useAction(async (values) => {
		try {
			await action(values);
		} catch (error) {
			const complaints = Object.entries(error.fields ?? {}).filter(
				([name]) => form.getValues(name) !== undefined,
			);
			complaints.forEach(([name, message]) => form.setError(name, { message }));
			if (complaints.length === 0) form.setError("root", { message: messageFor(error) });
		}
	});

	return [() => form.handleSubmit(runOnValues)(), isRunning];
}
