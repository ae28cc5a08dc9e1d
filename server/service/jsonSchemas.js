import * as shapes from "@passbell/domain/api/shapes.js";
import * as storefrontViews from "@passbell/domain/api/storefrontViews.js";
import { toJsonSchema, toJsonSchemaDefs } from "@valibot/to-json-schema";

/** Each exported shape is a named component: `orderShape` is "Order". */
const NAMED_SHAPES = Object.fromEntries(
	Object.entries({ ...shapes, ...storefrontViews })
		.filter(([name]) => name.endsWith("Shape"))
		.map(([name, shape]) => [name[0].toUpperCase() + name.slice(1, -"Shape".length), shape]),
);

const CONVERSION = {
	target: "draft-2020-12",
	typeMode: "output",
	// Tidying, and checks that JSON Schema has no words for. Any other stops the conversion.
	ignoreActions: ["transform", "to_lower_case", "check", "raw_check"],
	// JSON Schema counts a length in code points too.
	overrideAction: ({ valibotAction: { type, requirement }, jsonSchema }) =>
		type === "max_code_points" ? { ...jsonSchema, maxLength: requirement } : undefined,
	overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
};

export function componentSchemas() {
	return toJsonSchemaDefs(NAMED_SHAPES, CONVERSION);
}

/** A schema as JSON Schema, which refers to the named components. */
export function jsonSchemaOf(schema) {
	const { $schema, $defs, ...jsonSchema } = toJsonSchema(schema, {
		...CONVERSION,
		definitions: NAMED_SHAPES,
	});
	return jsonSchema;
}

export function asJson(schema) {
	return { "application/json": { schema } };
}
