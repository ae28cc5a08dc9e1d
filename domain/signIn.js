import { ifText, rawText, record, requiredText } from "./validation.js";

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1000;

export const signInSchema = record({
	email: requiredText("Email", MAX_EMAIL_LENGTH).transform(ifText((email) => email.toLowerCase())),
	password: rawText("Password")
		.required("Password is required")
		.notOneOf([""], "Password is required")
		.test("length", "Password is too long", (password) => password.length <= MAX_PASSWORD_LENGTH),
});
