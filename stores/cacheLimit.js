/** The entries from the start of a list whose JSON stays within a number of characters. */
export function asManyAsFit(entries, maxCharacters) {
	let characters = 0;
	const firstTooMany = entries.findIndex((entry) => {
		characters += JSON.stringify(entry).length;
		return characters > maxCharacters;
	});
	return firstTooMany === -1 ? entries : entries.slice(0, firstTooMany);
}
