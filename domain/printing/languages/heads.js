// What a print head can do, whatever language drives it.
import { CELL } from "../pictures.js";

/**
 * @typedef {object} Head
 * @property {{58: number, 80: number}} usualColumns by the paper's width
 * @property {number} columnWidth in dots
 * @property {number} maxDots across the paper
 * @property {number} maxScale how many times wider or higher than normal a letter can be
 * @property {boolean} canInvert whether it prints white on black
 * @property {(block: object) => {width: number, height: number}} letterSize of drawn text, in dots
 * @property {number} lineHeight in dots
 * @property {number} lineTime the milliseconds that a slow model needs for a normal line
 */

export const THERMAL_HEAD = {
	usualColumns: { 58: 32, 80: 48 },
	columnWidth: CELL.width,
	maxDots: Infinity,
	maxScale: 3,
	canInvert: true,
	// Two columns, like a printer's own Chinese letters. A little less when wide, so that marks fit.
	letterSize: ({ width, height }) => ({ width: 4 + 20 * width, height: CELL.height * height }),
	lineHeight: CELL.height,
	lineTime: 125,
};

export const IMPACT_HEAD = {
	usualColumns: { 58: 30, 80: 40 },
	columnWidth: 5,
	maxDots: 192,
	maxScale: 2,
	canInvert: false,
	// Always about the height of its large letters: its normal 9 dots can't show a Chinese character.
	letterSize: () => ({ width: 20, height: 20 }),
	lineHeight: 8,
	lineTime: 500,
};
