import { blankPicture } from "./pictures.js";
import { drawable } from "./text.js";

const ROWS_AROUND_TEXT = 4;
const ROWS_AROUND_RULE = 8;

const widthOf = (picture) => picture[0]?.length ?? 0;

/** A block as a picture across the paper, laid out as `textLines` would lay it out. */
export async function drawnBlock(block, { head, locale, drawText }) {
	const { columnWidth } = head;
	const paperWidth = Math.min(block.columns * columnWidth, head.maxDots);
	if (block.isRule) return rulePicture(paperWidth);

	const { bold, centred } = block;
	const style = { letterSize: head.letterSize(block), bold, centred, locale };
	const draw = (text, maxWidth) => (text ? drawText({ text, maxWidth, ...style }) : []);

	const lead = await draw(block.lead.trim(), paperWidth / 2);
	const leadLeft = Math.max(0, block.lead.search(/\S/)) * columnWidth;
	const leadRight = block.lead ? leadLeft + widthOf(lead) + Math.ceil(columnWidth / 2) : 0;
	const indent = Math.max(block.lead.length * columnWidth, leadRight);

	const amount = await draw(drawable(block.amount), (paperWidth - indent) * 0.6);
	const amountLeft = paperWidth - widthOf(amount);
	const room = amountLeft - indent - (block.amount ? columnWidth : 0);

	const text = await draw(drawable(block.text) || "?", room);
	const textLeft = indent + (centred ? Math.floor((room - widthOf(text)) / 2) : 0);

	const picture = pasted(paperWidth, [
		{ picture: lead, left: leadLeft },
		{ picture: text, left: textLeft },
		{ picture: amount, left: amountLeft },
	]);
	return block.inverted && head.canInvert ? inverted(picture) : picture;
}

/** The pieces side by side, with the same space above and below their ink in every script. */
function pasted(width, pieces) {
	const rows = blankPicture(width, Math.max(...pieces.map(({ picture }) => picture.length)));
	for (const { picture, left } of pieces) picture.forEach((row, y) => rows[y].set(row, left));
	const isInked = rows.map((row) => row.includes(1));
	const margin = blankPicture(width, ROWS_AROUND_TEXT);
	return [
		...margin,
		...rows.slice(isInked.indexOf(true), isInked.lastIndexOf(true) + 1),
		...margin,
	];
}

function inverted(picture) {
	return picture.map((row) => row.map((dot) => 1 - dot));
}

function rulePicture(width) {
	const margin = blankPicture(width, ROWS_AROUND_RULE);
	return [...margin, ...inverted(blankPicture(width, 2)), ...margin];
}
