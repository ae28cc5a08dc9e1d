// The parts that every request's schema is made of. They tidy what was sent, and never coerce it.
// The OpenAPI document describes the last schema of a pipe, so limits come after any tidying.
import * as v from "valibot";
import { Refusal } from "./refusal.js";
import { isDate, isInstant } from "./time.js";

const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;

const MAX_AMOUNT = 1_000_000_000;
// At least this many of each object, and never all of a flood.
const UNKNOWN_FIELDS_NAMED = 20;
const NOT_AN_OBJECT = "Expected a JSON object";

// PostgreSQL can store neither a NUL nor half of an emoji. With the u flag, whole pairs don't match.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;
const NO_BREAK_SPACE = /[\u00A0\u202F]/g;

/** Returns the tidied input, or throws an `invalid` refusal that names each field at fault. */
export function parse(schema, input) {
	const { output, issues } = v.safeParse(schema, input);
	if (issues) throw new Refusal("invalid", issues[0].message, messagesByField(issues));
	return output;
}

/** The first message for each field at fault, under a path such as "items[0].qty". */
export function messagesByField(issues, nameOfWhole = "body") {
	const messages = new Map();
	for (const { path = [], message } of issues) {
		const steps = path.map(({ key }) => (typeof key === "number" ? `[${key}]` : `.${key}`));
		const field = steps.join("").replace(/^\./, "") || nameOfWhole;
		if (!messages.has(field)) messages.set(field, message);
	}
	return Object.fromEntries(messages);
}

export function invalidField(field, message) {
	return new Refusal("invalid", message, { [field]: message });
}

/** Checks `change(input)` in place of the input, which may be anything. */
export function tidied(change, schema) {
	return v.pipe(v.unknown(), v.transform(change), schema);
}

/** Changes text, and leaves anything else for the schema to refuse. */
export function ifText(change) {
	return (value) => (typeof value === "string" ? change(value) : value);
}

export function isBlank(value) {
	return typeof value === "string" && tidy(value) === "";
}

/** Text exactly as it was sent. */
export function rawText(label) {
	return v.pipe(
		v.string(requiredOr(label, `${label} must be text`)),
		v.nonEmpty(`${label} is required`),
	);
}

export function requiredText(label, maxLength = MAX_NAME_LENGTH) {
	return v.pipe(tidied(ifText(tidy), rawText(label)), noLongerThan(maxLength, label));
}

/** For a setting that blank text or null clears. */
export function textOrEmpty(label, maxLength) {
	const text = tidied((value) => ifText(tidy)(value ?? ""), v.string(`${label} must be text`));
	return v.pipe(text, noLongerThan(maxLength, label));
}

export function optionalText(label, maxLength) {
	return nullIfBlank(requiredText(label, maxLength));
}

/** Makes a field optional: when it is blank or absent, it becomes null. */
export function nullIfBlank(schema) {
	const blankAsNull = (value) => (isBlank(value) ? null : value);
	return v.optional(tidied(blankAsNull, v.nullable(schema)), null);
}

/** For a change to a `nullIfBlank` field: when it is absent, it stays so. */
export function unlessLeftOut(field) {
	return v.optional(v.unwrap(field));
}

export function wholeNumber(label, min, max) {
	const message = `${label} must be a whole number from ${min} to ${max}`;
	return v.pipe(
		v.number(message),
		v.integer(message),
		v.minValue(min, message),
		v.maxValue(max, message),
	);
}

/** Money, in minor units. */
export function amount(label) {
	return v.pipe(wholeNumber(label, 0, MAX_AMOUNT), v.description("In minor units"));
}

export function calendarDate(label) {
	return v.pipe(
		requiredText(label),
		v.check(isDate, `${label} must be written YYYY-MM-DD`),
		v.metadata({ format: "date" }),
	);
}

export function dateAndTime(label) {
	const message = `${label} must be ISO 8601 with an offset, such as 2030-06-05T19:30:00+01:00`;
	return v.pipe(
		requiredText(label),
		v.check(isInstant, message),
		v.metadata({ format: "date-time" }),
	);
}

export function flag(label) {
	return v.boolean(`${label} must be true or false`);
}

/** One of `values`, which are lower-case words or numbers. Case and padding don't matter. */
export function choice(label, values) {
	return tidied(
		ifText((text) => text.trim().toLowerCase()),
		v.picklist(values, requiredOr(label, `${label} must be one of: ${values.join(", ")}`)),
	);
}

export function list(label, entry, maxLength) {
	// One entry too many is enough to refuse the list, however long it is.
	const cutShort = (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value);
	return v.pipe(
		tidied(cutShort, v.array(entry, `${label} must be a list`)),
		v.maxLength(maxLength, `${label} can have at most ${maxLength} entries`),
	);
}

/** An object with these fields. Any other is dropped. */
export function record(fields) {
	return tidied(withEvery(fields), v.object(fields, NOT_AN_OBJECT));
}

/** An object with these fields. Any other is refused, as it may be an allergy under another name. */
export function strictRecord(fields) {
	const noSuchField = (key) => `There is no field named "${key}"`;
	const message = ({ path }) => (path ? noSuchField(path[0].key) : NOT_AN_OBJECT);

	// valibot stops at the first. Any issue's path starts at the object as it was sent.
	const nameEveryUnknownField = v.rawCheck(({ dataset, addIssue }) => {
		const step = dataset.issues?.[0].path?.[0];
		const unknown = Object.keys(step?.input ?? {}).filter((key) => !Object.hasOwn(fields, key));
		for (const key of unknown) addIssue({ message: noSuchField(key), path: [{ ...step, key }] });
	});
	return v.pipe(tidied(withEvery(fields), v.strictObject(fields, message)), nameEveryUnknownField);
}

/** `first` for input that `isFirst` picks, and `second` for any other. */
export function either(isFirst, first, second) {
	const picked = v.lazy((input) => (isFirst(input) ? first : second));
	// The union is for the OpenAPI document. By itself it would report the faults of both.
	return v.pipe(picked, v.union([first, second]));
}

/** For a record's pipe: checks `fields` together once each is sound, and blames the first. */
export function checkTogether(fields, isSound, message) {
	// valibot's own partialCheck goes ahead with a value that is only out of range.
	const check = v.rawCheck(({ dataset: { value, issues = [] }, addIssue }) => {
		const hasFault = issues.some(({ path }) => !path || fields.includes(path[0].key));
		if (!hasFault && !isSound(value)) addIssue({ message });
	});
	return v.forward(check, [fields[0]]);
}

/** A missing field becomes an undefined one, so that its own message says what is wrong. */
function withEvery(fields) {
	const names = Object.keys(fields);
	return (value) => {
		// valibot would take a list for an object.
		if (typeof value !== "object" || value === null || Array.isArray(value)) return null;
		const sent = Object.keys(value).slice(0, names.length + UNKNOWN_FIELDS_NAMED);
		return Object.fromEntries([...names, ...sent].map((name) => [name, value[name]]));
	};
}

function noLongerThan(maxLength, label) {
	return v.maxCodePoints(maxLength, `${label} can have at most ${maxLength} characters`);
}

function requiredOr(label, message) {
	return ({ input }) => (input === undefined || input === null ? `${label} is required` : message);
}

function tidy(text) {
	return text.replace(UNSTORABLE, "").replace(NO_BREAK_SPACE, " ").normalize("NFC").trim();
}
