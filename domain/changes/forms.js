import * as v from "valibot";
import { formRule } from "../forms.js";
import { basket, itemFields } from "../orders/schemas.js";
import { settleTypedTime } from "../reservations/typedTime.js";
import { instantAt, localDate, localTime, toIso } from "../time.js";
import { readTypedAmount } from "../typedAmount.js";
import { invalidField, isBlank, record, tidied } from "../validation.js";
import { itemsIn, rowsOf } from "./edits.js";
import { TEXT_DETAILS } from "./record.js";

/** A field of the editor is null until staff enter something, and shows the order's own till then. */
export const NOTHING_ENTERED = {
	...v.entriesFromList([...TEXT_DETAILS, "date", "time"], null),
	lineEdits: [],
};

export const changeFormSchema = formRule(v.pick(v.object(basket), TEXT_DETAILS));

export function dishFormSchema(tenant) {
	const { name, note, category, unitPrice } = itemFields;
	const typedPrice = tidied(
		(typed) => readTypedAmount(typed, tenant),
		v.pipe(v.number("Enter the price in figures"), unitPrice),
	);
	return formRule(record({ name, note, category, unitPrice: typedPrice }));
}

/** What the editor's fields show of an order. No time means as soon as possible. */
export function fieldsOf(order, { timezone, today }) {
	const { requestedFor } = order;
	return {
		...Object.fromEntries(TEXT_DETAILS.map((field) => [field, order[field] ?? ""])),
		date: requestedFor ? localDate(requestedFor, timezone) : today,
		time: requestedFor ? localTime(requestedFor, timezone) : "",
	};
}

/**
 * The fields to send: only those that staff have entered.
 * @param {{hours: object, timezone: string, today: string, now: number}} restaurant
 */
export function changeFrom(entered, order, restaurant) {
	const typed = TEXT_DETAILS.filter((field) => entered[field] !== null);
	return {
		...Object.fromEntries(typed.map((field) => [field, entered[field]])),
		...(entered.lineEdits.length > 0 && { items: itemsIn(rowsOf(order, entered.lineEdits)) }),
		...((entered.date ?? entered.time) !== null && {
			requestedFor: requestedTime(entered, fieldsOf(order, restaurant), restaurant),
		}),
	};
}

function requestedTime(entered, own, restaurant) {
	const [date, typed] = [entered.date ?? own.date, entered.time ?? own.time];
	if (isBlank(typed) && (entered.date === null || date === restaurant.today)) return null;
	const { time, problem } =
		typed && typed === own.time ? own : settleTypedTime(typed, date, restaurant);
	if (problem) throw invalidField("time", problem);
	return toIso(instantAt(date, time, restaurant.timezone));
}
