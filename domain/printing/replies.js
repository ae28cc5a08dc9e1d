// What a printer can be asked, and how to read what it sends back. A status is a key of
// PRINT_STATUSES.
import { DLE, ESC, GS, RS } from "./bytes.js";

const FLOW_CONTROL = [0x11, 0x13];
const STAR_COUNT_A_JOB = 0x17;
const STAR_REPORT_CHANGES = [ESC, RS, 0x61, 1];

/** Each is told by the fixed bits of its first byte. Frames may come unasked, at any time. */
const REPLY_TYPES = [
	{ type: "answer", mask: 0x93, bits: 0x12, length: () => 1 },
	{ type: "frame", mask: 0x93, bits: 0x10, length: () => 4 },
	{ type: "starFrame", mask: 0xf1, bits: 0x21, length: starFrameLength },
	{ type: "confirmation", mask: 0x90, bits: 0x00, length: () => 1 },
];

/** A network card adds two bytes, and says so in the second. */
function starFrameLength([first, second]) {
	return 8 + ((first >> 1) & 0x07) + (second & 0x80 ? 2 : 0);
}

/**
 * Returns a function that takes one connection's bytes in pieces of any size, and calls `onReply`
 * with each whole `{type, bytes, earlier}`. `earlier` is the bytes of the last reply of that type.
 */
export function createReplyReader(onReply) {
	const latest = {};
	let bytes = [];

	function take(byte) {
		if (FLOW_CONTROL.includes(byte)) return;
		bytes.push(byte);
		const { type, length } = REPLY_TYPES.find(({ mask, bits }) => (bytes[0] & mask) === bits) ?? {};
		if (type && bytes.length < length(bytes)) return;
		const reply = { type, bytes, earlier: latest[type] };
		bytes = [];
		if (!type) return;
		latest[type] = reply.bytes;
		onReply(reply);
	}

	return (piece) => piece.forEach(take);
}

/** The first status whose sign is there. */
const worstOf = (signs) => Object.keys(signs).find((status) => signs[status]) ?? "ready";

/** The status in a frame of either make, or null for any other reply. */
export function statusInFrame({ type, bytes }) {
	if (type === "frame") {
		return worstOf({
			coverOpen: bytes[0] & 0x20,
			outOfPaper: bytes[2] & 0x0c,
			printerError: bytes[1] & 0x2c,
			paperLow: bytes[2] & 0x03,
		});
	}
	if (type !== "starFrame") return null;
	return worstOf({
		coverOpen: bytes[2] & 0x20,
		outOfPaper: bytes[5] & 0x08,
		printerError: bytes[3] & 0x2c || bytes[4] & 0x0a,
		paperLow: bytes[5] & 0x06,
	});
}

export const isFromStar = ({ type }) => type === "starFrame";
const isAnswer = ({ type }) => type === "answer";

/**
 * A question is `{bytes, isReply(reply), statusIn(reply)}`. `condition` and `paperLevel` are
 * answered at once, even by a printer that has stopped; `finished` only when everything before it
 * has been printed.
 */
export const ESCPOS_QUESTIONS = {
	condition: {
		bytes: [DLE, 0x04, 2],
		isReply: isAnswer,
		statusIn: ({ bytes: [byte] }) =>
			worstOf({ coverOpen: byte & 0x04, outOfPaper: byte & 0x20, printerError: byte & 0x40 }),
	},
	paperLevel: {
		bytes: [DLE, 0x04, 4],
		isReply: isAnswer,
		statusIn: ({ bytes: [byte] }) => worstOf({ outOfPaper: byte & 0x60, paperLow: byte & 0x0c }),
	},
	finished: {
		bytes: [GS, 0x72, 1],
		isReply: ({ type }) => type === "confirmation",
		statusIn: ({ bytes: [byte] }) => worstOf({ outOfPaper: (byte & 0x0c) === 0x0c }),
	},
};

const jobCountIn = (starFrame) => starFrame[7];

export const STAR_QUESTIONS = {
	isAlwaysAnsweredOnNetwork: true,
	condition: { bytes: [ESC, 0x06, 0x01], isReply: isFromStar, statusIn: statusInFrame },
	finished: {
		bytes: [...STAR_REPORT_CHANGES, STAR_COUNT_A_JOB],
		isReply: ({ type, bytes, earlier = bytes }) =>
			type === "starFrame" && jobCountIn(bytes) !== jobCountIn(earlier),
		statusIn: statusInFrame,
	},
};

/**
 * The question with Star's own before it, which other makes skip. A Star drops another language
 * without a word, and only some greet a connection with their status.
 */
export function withStarProbe(question) {
	return { ...question, bytes: [...STAR_QUESTIONS.condition.bytes, ...question.bytes] };
}
