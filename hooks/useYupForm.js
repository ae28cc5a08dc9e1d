import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { dotted } from "../constants/wording.js";
import { useAction } from "./useAction.js";
import { useErrorMessage } from "./useErrorMessage.js";
import { useTablet } from "./useTablet.js";
import { useWhileMounted } from "./useWhileMounted.js";

/**
 * react-hook-form's `useForm`, checked by a yup schema, plus `submit`, `isSaving` and `formError`.
 * `fieldErrors` repeats the fields' own errors in one line, as those may be scrolled away.
 * `unsavedSubjectId` is the subject of the write that `formError` is about.
 */
export function useYupForm({ schema, onSubmit, ...options }) {
	const form = useForm({ ...options, resolver: yupResolver(schema) });
	const [submit, isSaving] = useFormAction(form, onSubmit);
	const { root, ...errors } = form.formState.errors;
	const complaints = dotted(...Object.values(errors).map(({ message }) => message));
	const fieldErrors = complaints ? `Not saved: ${complaints}` : undefined;
	return {
		...form,
		submit,
		isSaving,
		formError: root?.message,
		fieldErrors,
		unsavedSubjectId: root?.subjectId,
	};
}

/**
 * `[run, isRunning]` for an action on a form's valid values. When it fails, what was typed stays:
 * the server's complaints go beside their fields, and any other failure becomes `formError`.
 */
export function useFormAction(form, action) {
	const messageFor = useErrorMessage();
	const dismissNotice = useWhileMounted(useTablet().writes.dismiss);

	function showFailure(error) {
		const { fields = {}, write } = error;
		const complaints = Object.entries(fields).filter(
			([name]) => form.getValues(name) !== undefined,
		);
		if (complaints.length === 0) {
			const message = write ? `Not saved: ${error.message}` : messageFor(error);
			form.setError("root", { message, subjectId: write?.subjectId });
			return;
		}
		complaints.forEach(([name, message]) => form.setError(name, { message }));
		// It can only be put right here, so it needs no notice as well.
		if (write) dismissNotice(write.id);
	}

	const [runOnValues, isRunning] = useAction(async (values) => {
		try {
			await action(values);
		} catch (error) {
			showFailure(error);
		}
	});

	return [() => form.handleSubmit(runOnValues)(), isRunning];
}
