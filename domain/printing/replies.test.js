import { createReplyReader, STAR_QUESTIONS, statusInFrame } from "./replies.js";

function repliesIn(...pieces) {
	const replies = [];
	const read = createReplyReader((reply) => replies.push(reply));
	for (const hex of pieces) read(Buffer.from(hex.replaceAll(" ", ""), "hex"));
	return replies;
}

const typesIn = (...pieces) => repliesIn(...pieces).map(({ type }) => type);

test.each([
	["14 00 00 00", "ready"],
	["14 00 03 00", "paperLow"],
	["1c 00 0c 00", "outOfPaper"],
	["3c 00 00 00", "coverOpen"],
	["1c 08 00 00", "printerError"],
	["23 06 00 00 00 00 00 00 00", "ready"],
	["23 86 00 00 00 04 00 00 00 00 00", "paperLow"],
	["23 86 08 00 00 0c 00 00 00 00 00", "outOfPaper"],
	["23 86 28 00 00 00 00 00 00 00 00", "coverOpen"],
	["2f 0c 08 08 00 00 00 00 00 00 00 00 00 00 00", "printerError"],
])("%s is one frame, which says %s", (hex, status) => {
	expect(repliesIn(hex).map(statusInFrame)).toEqual([status]);
});

test("a Star has finished only once the job count in its eighth byte has moved on", () => {
	const withCount = (count) => `23 86 00 00 00 00 00 ${count} 00 00 00`;

	const frames = repliesIn(withCount("6e"), withCount("6e"), withCount("00"));

	expect(frames.map(STAR_QUESTIONS.finished.isReply)).toEqual([false, false, true]);
});

test("a frame may arrive in pieces", () => {
	expect(typesIn("14 00", "00", "00 12")).toEqual(["frame", "answer"]);
});

test("flow control in the middle of a frame is left out", () => {
	expect(typesIn("14 13 00 00 11 00")).toEqual(["frame"]);
});

test("a byte that starts no reply is skipped", () => {
	expect(typesIn("ff 00")).toEqual(["confirmation"]);
});
