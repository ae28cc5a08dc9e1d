import { described } from "./api/shapes.js";
import { Refusal } from "./refusal.js";
import { optionalText, record, requiredText } from "./validation.js";

export const writeIdSchema = record({
	writeId: described(
		optionalText("Write ID"),
		"Unique within the restaurant. For 30 days a repeat changes nothing, whatever its `version`, and gets the present state.",
	),
});
export const settleSchema = record({ writeId: requiredText("Write ID") });

/** For a write that was settled before it arrived. */
export function withdrawn() {
	return new Refusal("withdrawn", "It didn’t get through to the server");
}
