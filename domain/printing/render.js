import { joinBytes } from "./bytes.js";
import { byteTable, CHARACTER_SETS } from "./characterSets.js";
import { MARK } from "./document.js";
import { drawnBlock } from "./drawnBlock.js";
import { columnsOf, languageOf } from "./languages/index.js";
import { needsDrawing, paragraphsOf, printable } from "./text.js";
import { textLines } from "./textLines.js";

const SPELLING_WARNING = [
	{ text: "CHECK THE TABLET", ...MARK },
	{ text: "Some words could only be printed in Latin letters.", bold: true, centred: true },
];

/**
 * A document in one printer's language. Text reaches the printer only through `byteTable` or as
 * dots, so none can become a command.
 *
 * @param {import("./document.js").Document} document
 * @param drawText the device part
 * @returns {Promise<{bytes: Uint8Array, printTime: number, drawingError?: Error}>} `printTime` is
 *   in milliseconds. After a `drawingError` the bytes still print, with a warning on the paper.
 */
export async function renderDocument({ papers, locale }, printer, drawText) {
	const language = languageOf(printer);
	const renderBlocks = createBlockRenderer(printer, { locale, drawText });
	const start = language.start(CHARACTER_SETS[printer.characterSet]);
	const buzz = language.buzzers[printer.buzzer] ?? [];

	const rendered = [];
	for (const blocks of papers) {
		const body = await renderBlocks(blocks);
		const isSpelt = body.some((piece) => piece.isSpelt);
		rendered.push(isSpelt ? [...(await renderBlocks(SPELLING_WARNING)), ...body] : body);
	}

	const commands = rendered.flatMap((body, index) => [
		...start,
		...(index === 0 ? buzz : []),
		...body.flatMap((piece) => piece.commands),
		...language.end,
	]);
	const pieces = rendered.flat();
	return {
		bytes: joinBytes(commands),
		printTime: pieces.reduce((time, piece) => time + piece.lineCount * language.head.lineTime, 0),
		drawingError: pieces.find((piece) => piece.error)?.error,
	};
}

/** Gives each paragraph of the blocks as `{commands, lineCount, isSpelt?, error?}`. */
function createBlockRenderer(printer, { locale, drawText }) {
	const { characterSet, printsPictures } = printer;
	const language = languageOf(printer);
	const { head } = language;
	const table = byteTable(characterSet);
	// Copies share their blocks, which need drawing only once.
	const piecesByBlock = new Map();

	function asText(block) {
		const lines = textLines(block, characterSet);
		const encoded = lines.map((line) => Array.from(line, (character) => table.get(character)));
		return { commands: language.text(encoded, block), lineCount: lines.length * block.height };
	}

	async function asPicture(block) {
		const picture = await drawnBlock(block, { head, locale, drawText });
		const lineCount = Math.ceil(picture.length / head.lineHeight);
		return { commands: language.picture(picture, block), lineCount };
	}

	function inLatinLetters(block) {
		if (language.text) return asText(block);
		const [text, amount] = [block.text, block.amount].map((words) => printable(words, "ascii"));
		return asPicture({ ...block, text, amount });
	}

	async function renderParagraph(block) {
		const isHeld = language.text && !needsDrawing(`${block.text} ${block.amount}`, characterSet);
		if (isHeld) return asText(block);
		if (language.text && !printsPictures) return { ...asText(block), isSpelt: true };
		try {
			return await asPicture(block);
		} catch (error) {
			return { ...(await inLatinLetters(block)), isSpelt: true, error };
		}
	}

	async function renderBlock(block) {
		const pieces = [];
		for (const paragraph of fitted(block, printer)) pieces.push(await renderParagraph(paragraph));
		return pieces;
	}

	return async function renderBlocks(blocks) {
		const present = blocks.filter(Boolean);
		for (const block of present) {
			if (!piecesByBlock.has(block)) piecesByBlock.set(block, await renderBlock(block));
		}
		return present.flatMap((block) => piecesByBlock.get(block));
	};
}

/** One block for each of this one's paragraphs, filled in and within what the print head can do. */
function fitted(block, printer) {
	const { maxScale, canInvert } = languageOf(printer).head;
	const { lead = "", width = 1, height = 1, columns = columnsOf(printer) } = block;
	const plain = { lead: "", amount: "", width: 1, height: 1, columns };
	if (block.isRule) return [{ ...block, ...plain, text: "-".repeat(columns) }];

	const paragraphs = paragraphsOf(block.text).map((text, index) => ({
		...block,
		text,
		columns,
		lead: index === 0 ? lead : " ".repeat(lead.length),
		amount: (index === 0 && block.amount) || "",
		width: Math.min(width, maxScale),
		height: Math.min(height, maxScale),
	}));
	if (canInvert || !block.inverted) return paragraphs;
	// Red would not set a mark apart on a ribbon that is all black.
	const bar = { ...plain, text: "#".repeat(columns), inverted: true };
	return [bar, ...paragraphs, bar];
}
