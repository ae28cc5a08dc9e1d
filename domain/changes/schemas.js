import * as v from "valibot";
import { adjustments, basket, orderVersion, requestedFor } from "../orders/schemas.js";
import { optionalText, strictRecord, unlessLeftOut } from "../validation.js";
import { TEXT_DETAILS } from "./record.js";

export const changeSchema = strictRecord({
	version: orderVersion,
	writeId: optionalText("Write ID"),
	items: v.optional(basket.items),
	adjustments: v.optional(adjustments),
	requestedFor: unlessLeftOut(requestedFor),
	...Object.fromEntries(TEXT_DETAILS.map((field) => [field, unlessLeftOut(basket[field])])),
});
