import { countOn, howMade, linesByKind } from "@passbell/domain/changes/lines.js";
import { TEXT_DETAILS } from "@passbell/domain/changes/record.js";
import { formatInstant } from "@passbell/domain/time.js";

export const DETAIL_LABELS = {
	allergyNote: "Allergy",
	note: "Note",
	tableLabel: "Table",
	address: "Address",
	customerPhone: "Phone",
};

/** A short phrase for each thing that a change altered, an allergy first. */
export function changeWords({ lines, before, after }, { timezone, money }) {
	const details = TEXT_DETAILS.filter((field) => field in after);
	const { removed, altered, added } = linesByKind(lines);
	return [
		...details.map((field) => detailWords(DETAIL_LABELS[field], before[field], after[field])),
		"requestedFor" in after && timeWords(after.requestedFor, timezone),
		...removed.map((line) => `Removed ${lineWords(line)}`),
		...altered.map((line) => `Altered ${lineWords(line.from)} to ${howMade(line) || "plain"}`),
		...added.map((line) => `Added ${lineWords(line)}`),
		"total" in after && `Total ${money(after.total)} (was ${money(before.total)})`,
	].filter(Boolean);
}

function detailWords(label, was, now) {
	if (now === null) return `${label} removed (was ${was})`;
	return was === null ? `${label}: ${now}` : `${label}: ${now} (was ${was})`;
}

function timeWords(requestedFor, timezone) {
	if (requestedFor === null) return "Wanted as soon as possible";
	return `Wanted ${formatInstant(requestedFor, timezone, "ddd D MMM HH:mm")}`;
}

function lineWords(line) {
	return dishWords({ ...line, qty: countOn(line) });
}

export function dishWords(item) {
	const words = `${item.qty} × ${item.name}`;
	return howMade(item) ? `${words} (${howMade(item)})` : words;
}
