import * as v from "valibot";

export const instant = v.pipe(v.string(), v.isoTimestamp());
export const calendarDate = v.pipe(v.string(), v.isoDate());
export const textOrNull = v.nullable(v.string());
export const integer = v.pipe(v.number(), v.integer());
export const minorUnits = v.pipe(v.number(), v.integer(), v.description("In minor units"));
export const countAndAmount = v.object({ count: integer, amount: minorUnits });

/** A word from a list that may grow, so a tablet takes any. */
export function wordSuchAs(words) {
	return v.pipe(v.string(), v.examples(words));
}

/** Adds a line for the OpenAPI document. */
export function described(shape, description) {
	return v.pipe(shape, v.description(description));
}

export const errorShape = v.object({
	error: v.object({
		code: v.string(),
		message: described(v.string(), "Fit to show to staff"),
		fields: described(
			v.nullish(v.record(v.string(), v.string())),
			"A message for each field at fault, under a path such as `items[0].qty`",
		),
	}),
});
