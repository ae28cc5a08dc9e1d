import anyAscii from "any-ascii";

/** Text as a search compares it: lower-case ASCII words, with no accents or apostrophes. */
export function searchWords(text) {
	return (
		anyAscii(text)
			.toLowerCase()
			.replace(/['`]/g, "")
			.match(/[a-z0-9]+/g) ?? []
	);
}
