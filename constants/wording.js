import { addDays, formatDate, isSameYear } from "@passbell/domain/time.js";

/** "1 item", "2 items". */
export function counted(count, singular, plural = `${singular}s`) {
	return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins short facts with a middle dot, leaving out the absent ones. */
export function dotted(...facts) {
	return facts.filter(Boolean).join(" · ");
}

export function timezoneLabel(timezone) {
	return timezone.replace(/_/g, " ");
}

/** "Today", "Tomorrow" or "Sat 13 Jun". Another year is named. */
export function shortDay(date, today) {
	if (date === today) return "Today";
	if (date === addDays(today, 1)) return "Tomorrow";
	return formatDate(date, isSameYear(date, today) ? "ddd D MMM" : "D MMM YYYY");
}

/** "Today, Friday 8 January" or, when short, "Today, 8 Jan". Another year is named. */
export function dayName(date, today, isShort = false) {
	if (date === today) return `Today, ${formatDate(date, isShort ? "D MMM" : "dddd D MMMM")}`;
	const year = isSameYear(date, today) ? "" : " YYYY";
	return formatDate(date, (isShort ? "ddd D MMM" : "dddd D MMMM") + year);
}
