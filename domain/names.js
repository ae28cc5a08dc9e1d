// Spaces, and the unseen marks that come with pasted text. A space between two digits counts.
const SPACING = /(\d)\s+(?=\d)|[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
// Greek drops its accent in capitals, and Turkish keeps the dot on its I.
const MARK_THAT_CASE_CHANGES = /([Α-Ω]\u0308?)\u0301|(I)\u0307/g;

/**
 * Equal for two names that differ only in case or spacing. Accents count and no script is
 * transliterated, as dừa is coconut and dứa is pineapple.
 */
export function nameKey(name) {
	// Through both cases, so that ß, ẞ and ss all end as SS.
	const capitals = name.normalize("NFKD").toLowerCase().toUpperCase();
	return capitals
		.replace(MARK_THAT_CASE_CHANGES, "$1$2")
		.replace(SPACING, (_spacing, digit) => (digit ? `${digit} ` : ""));
}

export function isSameName(first, second) {
	return nameKey(first) === nameKey(second);
}
