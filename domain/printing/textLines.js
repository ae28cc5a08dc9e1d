import { printable } from "./text.js";

// A mark is a black bar, or stands between two rows of "#". No other text may draw either.
const BAR = /[#■▀-▟](?: ?[#■▀-▟]){3,}/g;

/** A block as lines of the printer's own letters, none of them wider than the paper. */
export function textLines({ text, lead, amount, width, columns, inverted }, characterSet) {
	const lineLength = Math.floor(columns / width);
	const room = lineLength - lead.length;
	// An item must keep its line even if nothing in its name can be printed.
	const spelt = printable(text, characterSet) || "?";
	const words = inverted ? spelt : spelt.replace(BAR, "###");
	const figure = printable(amount, characterSet);
	const hang = (lines) =>
		lines.map((line, index) => (index === 0 ? lead : " ".repeat(lead.length)) + line);
	if (!figure) return hang(wrap(words, room));

	const roomBeside = room - figure.length - 1;
	if (roomBeside < Math.min(words.length, room / 2)) {
		const below = wrap(figure, lineLength).map((line) => line.padStart(lineLength));
		return [...hang(wrap(words, room)), ...below];
	}
	const [first, ...others] = hang(wrap(words, roomBeside));
	return [first.padEnd(lineLength - figure.length) + figure, ...others];
}

/** Breaks text at its spaces, and inside a word only if that is longer than a whole line. */
function wrap(text, columns) {
	const lines = [];
	let start = 0;
	while (text.length - start > columns) {
		const space = text.slice(start, start + columns + 1).lastIndexOf(" ");
		const length = space === -1 ? columns : space;
		lines.push(text.slice(start, start + length));
		start += space === -1 ? length : length + 1;
	}
	return start < text.length ? [...lines, text.slice(start)] : lines;
}
