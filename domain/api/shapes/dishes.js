import * as v from "valibot";
import { described, instant, minorUnits, textOrNull } from "./parts.js";

export const soldOutShape = v.object({
	soldOut: v.array(
		v.object({
			name: described(v.string(), "A dish or a modifier, whatever its case and spacing"),
			until: described(v.nullable(instant), "When it is back; null until further notice"),
		}),
	),
});

export const catalogueShape = v.object({
	dishes: v.array(v.object({ name: v.string(), unitPrice: minorUnits, category: textOrNull })),
	modifiers: v.array(v.object({ name: v.string() })),
});
