// What erasing a customer does to an order, a draft or a reservation. The rules go by the names of
// fields at any depth, so they also reach items, recorded changes and copies kept in replies.
import { isSamePhone, phoneSpellings } from "./phones.js";

const ERASED = "Erased";

/** With fewer, a number would be found in addresses and references. */
export const MIN_PHONE_DIGITS = 6;
// With fewer, a number may be the end of somebody else's.
const MIN_UNMISTAKABLE_DIGITS = 9;

const PHONE_FIELDS = ["customerPhone", "phone"];
const NOTE_FIELDS = ["address", "note", "allergyNote"];
const REASON_FIELDS = ["rejectReason", "cancelReason"];
const LABEL_FIELDS = ["customerName", "name", "label", "tableLabel", "reference", "modifiers"];
// A draft's label is often a name, and it becomes the order's table label.
const CLEARED_FIELDS = [...PHONE_FIELDS, ...NOTE_FIELDS, "tableLabel"];
// These are kept, but a storefront may have put a name in them.
const FIELDS_WITH_NAMES = ["reference", "modifiers", "label"];
const TYPED_FIELDS = [...NOTE_FIELDS, ...REASON_FIELDS, ...LABEL_FIELDS];

// A field may hold two numbers, or words such as "ext. 2" or "after 6".
const NOT_PART_OF_A_PHONE = /[\p{L},;/]+|(?=\+)/u;
const WORD = /[\p{L}\p{M}\d]+/gu;
// By itself, a shorter part of a name, such as "de", would be found in codes.
const MIN_NAME_LETTERS = 3;
// Western, Arabic, Persian and full-width digits: those that phones.js reads.
const ZEROS = [0x30, 0x660, 0x6f0, 0xff10];

/** The digits that are written whether or not a country code or a leading 0 is. */
export function coreDigits(phone) {
	const [shortest = ""] = phoneSpellings(phone).sort((a, b) => a.length - b.length);
	return shortest.replace(/^0+/, "");
}

/** A regular expression for these digits, however they are spaced. PostgreSQL reads it too. */
export function digitsPattern(digits) {
	const inAnyScript = (digit) => ZEROS.map((zero) => String.fromCodePoint(zero + Number(digit)));
	return [...digits].map((digit) => `(?:${inAnyScript(digit).join("|")})`).join("\\D{0,4}");
}

/** Whether this is, or once was, the phone of the document's customer. */
export function belongsTo(phone, document) {
	const isTheirs = (text) =>
		[text, ...text.split(NOT_PART_OF_A_PHONE)].some(
			(part) => isSamePhone(part, phone) || holdsNationalNumber(part, phone),
		);
	return textsIn(document).some(([field, text]) => PHONE_FIELDS.includes(field) && isTheirs(text));
}

/** With or without its leading 0, and whatever stands beside it, unless that is a country code. */
function holdsNationalNumber(text, phone) {
	const digits = coreDigits(phone);
	if (digits.length < MIN_UNMISTAKABLE_DIGITS || text.includes("+")) return false;
	return new RegExp(`(?<!\\d)0*${digitsPattern(digits)}(?!\\d)`).test(text);
}

/** Empty for a draft that has none. */
export function customerNameIn(document) {
	return document.customerName ?? document.name ?? "";
}

/**
 * Amounts, dishes, times and what staff did all stay.
 * @param {string[]} otherNames what the customer is called in their other documents
 */
export function withoutCustomer(document, otherNames = []) {
	const names = [customerNameIn(document), ...otherNames];
	const blanked = mapTexts(document, (text, field) => {
		if (CLEARED_FIELDS.includes(field)) return null;
		if (FIELDS_WITH_NAMES.includes(field)) return names.reduce(withoutName, text);
		return field === "customerName" || REASON_FIELDS.includes(field) ? ERASED : text;
	});
	const isReservation = "partySize" in document;
	if (isReservation) return { ...blanked, name: ERASED, tableLabel: document.tableLabel };
	return "label" in document ? { ...blanked, label: ERASED } : blanked;
}

/** For a number that somebody typed into a note, an address or the like. */
export function withoutMentionsOf(phone, document) {
	const mention = new RegExp(`0*${digitsPattern(coreDigits(phone))}(?!\\d)`, "g");
	return mapTexts(document, (text, field) =>
		TYPED_FIELDS.includes(field) ? text.replace(mention, ERASED) : text,
	);
}

/** Also those of the lines that a change took off the order. */
export function modifiersIn(document) {
	return textsIn(document).flatMap(([field, text]) => (field === "modifiers" ? text : []));
}

/** Whole words only, except in scripts with no capitals, which may have no spaces either. */
function withoutName(text, name) {
	const words = name.match(WORD);
	if (!words) return text;
	const longWords = words.filter((word) => word.length >= MIN_NAME_LETTERS);
	const spellings = [words.join("\\P{L}{0,3}"), ...longWords].join("|");
	return text.replace(new RegExp(`(?<!\\p{LC})(?:${spellings})(?!\\p{LC})`, "giu"), ERASED);
}

/** `[field, text]` for each text at any depth. */
function textsIn(document) {
	const found = [];
	mapTexts(document, (text, field) => found.push([field, text]));
	return found;
}

function mapTexts(value, change, field) {
	if (typeof value === "string") return change(value, field);
	if (Array.isArray(value)) return value.map((entry) => mapTexts(entry, change, field));
	if (typeof value !== "object" || value === null) return value;
	return Object.fromEntries(
		Object.entries(value).map(([name, inner]) => [name, mapTexts(inner, change, name)]),
	);
}
