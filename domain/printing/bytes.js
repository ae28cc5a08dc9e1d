export const LF = 0x0a;
export const DLE = 0x10;
export const ESC = 0x1b;
export const FS = 0x1c;
export const GS = 0x1d;
export const RS = 0x1e;

/** A number as two bytes, the low one first. */
export const lowAndHigh = (number) => [number & 0xff, number >> 8];

export function joinBytes(parts) {
	const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
	let offset = 0;
	for (const part of parts) {
		joined.set(part, offset);
		offset += part.length;
	}
	return joined;
}
