import * as v from "valibot";
import { rawText, record, requiredText } from "./validation.js";

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 1000;

export const signInFields = {
	email: v.pipe(requiredText("Email", MAX_EMAIL_LENGTH), v.toLowerCase()),
	password: v.pipe(rawText("Password"), v.maxLength(MAX_PASSWORD_LENGTH, "Password is too long")),
};

export const signInSchema = record(signInFields);
