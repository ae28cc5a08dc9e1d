// The parts that every schema is made of. None of them coerces: left to itself, yup reads "1 2"
// as 12 and calls whatever `toString` a request supplies.
import { array, boolean, mixed, number, object, ValidationError } from "yup";
import { Refusal } from "./refusal.js";

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;

const MAX_AMOUNT = 1_000_000_000;

// PostgreSQL can store neither a NUL nor half of an emoji. With the u flag, whole pairs don't match.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;
const NO_BREAK_SPACE = /[\u00A0\u202F]/g;

/** Returns the tidied input, or throws an `invalid` refusal that names each field at fault. */
export function parse(schema, input) {
	try {
		return schema.validateSync(input, { abortEarly: false, disableStackTrace: true });
	} catch (error) {
		if (!ValidationError.isError(error)) throw error;
		const fields = {};
		for (const { path, message } of error.inner) fields[path || "body"] ??= message;
		throw new Refusal("invalid", error.inner[0].message, fields);
	}
}

export function invalidField(field, message) {
	return new Refusal("invalid", message, { [field]: message });
}

/** A yup transform that changes text, and leaves anything else for the type check to refuse. */
export function ifText(change) {
	return (value) => (typeof value === "string" ? change(value) : value);
}

/** Text exactly as it was sent. */
export function rawText(label) {
	return mixed((value) => typeof value === "string").typeError(`${label} must be text`);
}

/** Trimmed text; blank or absent text becomes null. */
export function optionalText(label, maxLength = MAX_NAME_LENGTH) {
	return rawText(label)
		.transform(ifText((text) => tidy(text) || null))
		.nullable()
		.default(null)
		.test({
			name: "length",
			message: `${label} can have at most ${maxLength} characters`,
			skipAbsent: true,
			test: (text) => [...text].length <= maxLength,
		});
}

export function requiredText(label, maxLength) {
	return optionalText(label, maxLength).required(`${label} is required`);
}

export function wholeNumber(label, min, max) {
	const message = `${label} must be a whole number from ${min} to ${max}`;
	return number()
		.strict()
		.typeError(message)
		.required(message)
		.test({
			name: "range",
			message,
			skipAbsent: true,
			test: (value) => Number.isInteger(value) && value >= min && value <= max,
		});
}

/** Money, in minor units. */
export function amount(label) {
	return wholeNumber(label, 0, MAX_AMOUNT);
}

export function flag(label) {
	const message = `${label} must be true or false`;
	return boolean().strict().typeError(message).required(message);
}

/** One of `values`, which are lower-case words or numbers. Case and padding don't matter. */
export function choice(label, values) {
	return mixed()
		.transform(ifText((text) => text.trim().toLowerCase()))
		.oneOf(values, `${label} must be one of: ${values.join(", ")}`)
		.required(`${label} is required`);
}

export function list(label, entry, maxLength) {
	// One entry too many is enough to refuse the list, however long it is.
	const cutShort = (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value);
	return array(entry)
		.transform(cutShort)
		.typeError(`${label} must be a list`)
		.required(`${label} must be a list`)
		.max(maxLength, `${label} can have at most ${maxLength} entries`);
}

/** An object with these fields. Others are dropped first, as yup trips over a `constructor` key. */
export function record(fields) {
	const message = "Expected a JSON object";
	const names = Object.keys(fields);
	const knownFields = (value) => Object.fromEntries(names.map((name) => [name, value[name]]));
	return object(fields)
		.transform((value, _raw, schema) => (schema.isType(value) ? knownFields(value) : value))
		.default(undefined)
		.typeError(message)
		.required(message);
}

function tidy(text) {
	return text.replace(UNSTORABLE, "").replace(NO_BREAK_SPACE, " ").normalize("NFC").trim();
}
