import CodepageEncoder from "@point-of-sale/codepage-encoder";

export const PLAIN = { width: 1, height: 1, bold: false, centred: false, inverted: false };

const listOf = (length, itemAt) => Array.from({ length }, (_, index) => itemAt(index));
const isSet = (data, bit) => data[bit >> 3] & (0x80 >> (bit % 8));

/** What the commands of every language work, for one connection. */
export function createMechanism(store, { columns, columnWidth = 12 }, reply) {
	const { getState, setState } = store;
	let style = PLAIN;
	let codepoints = [];
	let text = "";
	let lines = [];

	const hasStopped = () => getState().isOutOfPaper || getState().isCoverOpen;

	function print(line) {
		if (!hasStopped()) lines.push(line);
		if (!getState().isAboutToRunOut) return;
		setState({ isAboutToRunOut: false, isOutOfPaper: true });
		mechanism.onRunOut?.();
	}

	function printDots(width, height, isBlack) {
		const onPaper = Math.min(width, columns * columnWidth);
		const rowAt = (y) => listOf(onPaper, (x) => (isBlack(x, y) ? "#" : " ")).join("");
		print({ ...PLAIN, text: "", picture: listOf(height, (y) => rowAt(y).trimEnd()), columnWidth });
	}

	function endPaper(isCut) {
		const paper = { lines: withPicturesJoined(lines), isCut };
		lines = [];
		if (paper.lines.length > 0) setState(({ papers }) => ({ papers: [...papers, paper] }));
	}

	const mechanism = {
		getState,
		cut: () => endPaper(!hasStopped()),
		tearOff: () => endPaper(false),
		buzz: () => setState(({ buzzes }) => ({ buzzes: buzzes + 1 })),

		restyle(change) {
			style = { ...style, ...change };
		},

		selectCodePage(name) {
			({ codepoints } = CodepageEncoder.getEncoding(name));
		},

		addLetter(byte) {
			if ((text.length + 1) * style.width > columns) mechanism.endLine();
			text += String.fromCodePoint(codepoints[byte] ?? byte);
		},

		endLine() {
			if (text) print({ text, ...style });
			text = "";
		},

		/** `width` counts bytes. */
		awaitRows: (width, height) => ({
			length: width * height,
			take: (data) => printDots(width * 8, height, (x, y) => isSet(data, y * width * 8 + x)),
		}),

		awaitColumns: (width, height) => ({
			length: (width * height) / 8,
			take: (data) => printDots(width, height, (x, y) => isSet(data, x * height + y)),
		}),

		say(bytes) {
			if (!getState().isMute && !getState().isStalled) reply(Uint8Array.from(bytes));
		},

		answer(bytes) {
			setState(({ questionsAsked }) => ({ questionsAsked: questionsAsked + 1 }));
			mechanism.say(bytes);
		},
	};
	return mechanism;
}

/** A picture arrives in bands, which touch on the paper. */
function withPicturesJoined(lines) {
	const joined = [];
	for (const line of lines) {
		if (line.picture && joined.at(-1)?.picture) joined.at(-1).picture.push(...line.picture);
		else joined.push(line);
	}
	return joined;
}
