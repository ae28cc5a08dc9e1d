// Forms are checked by yup. Where the API has a rule for the same input, the form borrows it.
import { safeParse } from "valibot";
import { mixed, ValidationError } from "yup";
import { reasonSchema } from "./orders/schemas.js";
import { receiptSchema } from "./settings/schemas.js";
import { signInSchema } from "./signIn.js";
import { messagesByField } from "./validation.js";

export const signInFormSchema = formRule(signInSchema);
export const reasonFormSchema = formRule(reasonSchema);
export const receiptFormSchema = formRule(receiptSchema);

/** The yup schema of a field, or a whole form, that tidies and checks as `schema` does. */
export function formRule(schema) {
	function tidy(typed) {
		const { success, output } = safeParse(schema, typed);
		return success ? output : typed;
	}

	function check(_tidied, { originalValue, path }) {
		const { issues } = safeParse(schema, originalValue);
		if (!issues) return true;
		const faults = Object.entries(messagesByField(issues, path));
		return new ValidationError(
			faults.map(([field, message]) => new ValidationError(message, originalValue, field)),
		);
	}

	return mixed()
		.nullable()
		.default(() => tidy(undefined))
		.transform(tidy)
		.test(check);
}
