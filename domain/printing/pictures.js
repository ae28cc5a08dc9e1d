// A picture is a list of equally long rows, each a Uint8Array with 1 for a black dot.
import { DLE, ESC } from "./bytes.js";

/** A thermal printer's normal letter, in dots. */
export const CELL = { width: 12, height: 24 };

/** The first two bytes of each command that a printer obeys even in the middle of a picture. */
const REAL_TIME_COMMANDS = { [DLE]: [0x04, 0x05, 0x14], [ESC]: [0x06] };

export function blankPicture(width, height) {
	return Array.from({ length: height }, () => new Uint8Array(width));
}

/** Cuts a picture into bands of at most `height` rows. */
export function bandsOf(picture, height) {
	const length = Math.ceil(picture.length / height);
	return Array.from({ length }, (_, index) => picture.slice(index * height, (index + 1) * height));
}

/** As many zeros as the longest picture command holds. Outside a picture, printers ignore them. */
export function blankBand(columns) {
	return new Uint8Array(Math.ceil((columns * CELL.width) / 8) * CELL.height);
}

/** Row by row, eight dots to a byte. `width` counts bytes. */
export function packRows(band) {
	const width = Math.ceil(inkedWidth(band) / 8);
	const bytes = new Uint8Array(width * band.length);
	forEachDot(band, (x, y) => (bytes[y * width + (x >> 3)] |= 0x80 >> (x % 8)));
	return { width, bytes: withoutCommands(bytes) };
}

/** Column by column, for a print head that is `height` dots high. `width` counts dots. */
export function packColumns(band, height) {
	const width = inkedWidth(band);
	const depth = height / 8;
	const bytes = new Uint8Array(width * depth);
	forEachDot(band, (x, y) => (bytes[x * depth + (y >> 3)] |= 0x80 >> (y % 8)));
	return { width, bytes: withoutCommands(bytes) };
}

/** Blank paper on the right is not sent, as every byte takes time over Bluetooth. */
function inkedWidth(band) {
	return Math.max(0, ...band.map((row) => row.lastIndexOf(1))) + 1;
}

function forEachDot(band, visit) {
	band.forEach((row, y) => {
		for (let x = row.indexOf(1); x !== -1; x = row.indexOf(1, x + 1)) visit(x, y);
	});
}

/** Where dots happen to spell a command, their stroke is made one dot thicker. */
function withoutCommands(bytes) {
	return bytes.map((byte, index) =>
		REAL_TIME_COMMANDS[byte]?.includes(bytes[index + 1]) ? byte | (byte >> 1) : byte,
	);
}
