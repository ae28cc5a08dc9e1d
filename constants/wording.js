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
