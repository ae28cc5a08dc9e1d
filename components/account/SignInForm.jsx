import { signInFormSchema } from "@passbell/domain/forms.js";
import { useTablet } from "../../hooks/useTablet.js";
import { useYupForm } from "../../hooks/useYupForm.js";
import { Button, Column, FormError, TextField } from "../ui/index.js";

export default function SignInForm() {
	const { session } = useTablet();
	const form = useYupForm({
		schema: signInFormSchema,
		defaultValues: { email: "", password: "" },
		onSubmit: session.signIn,
	});

	return (
		<Column gap="lg">
			<TextField
				control={form.control}
				name="email"
				editable={!form.isSaving}
				label="Email"
				inputMode="email"
				autoComplete="username"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<TextField
				control={form.control}
				name="password"
				editable={!form.isSaving}
				label="Password"
				secureTextEntry
				autoComplete="current-password"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="go"
				onSubmitEditing={form.submit}
			/>
			<FormError message={form.formError} />
			<Button primary label="Sign in" busy={form.isSaving} onPress={form.submit} />
		</Column>
	);
}
