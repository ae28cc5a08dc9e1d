// What is to be printed, in no printer's language. `renderDocument` turns it into one's.

/**
 * @typedef {object} Document
 * @property {(Block | false | null | undefined | "")[][]} papers each is cut off after its blocks
 * @property {string} [locale] picks between the Chinese and Japanese forms of a character
 *
 * @typedef {object} Block a paragraph in any script, which is wrapped to fit the paper; or `RULE`
 * @property {string} text
 * @property {string} [lead] a few ASCII characters of ours before the text, which hangs beside them
 * @property {string} [amount] stands at the right edge, beside the text's first line
 * @property {1 | 2 | 3} [width] a multiple of the printer's normal letters
 * @property {1 | 2 | 3} [height]
 * @property {number} [columns] lays it out for paper of another width than the printer's
 * @property {boolean} [bold]
 * @property {boolean} [centred]
 * @property {boolean} [inverted] only through `MARK`
 */

/** A line across the paper. */
export const RULE = { isRule: true };

export const STRONG = { height: 2, bold: true };
export const HEADING = { ...STRONG, width: 2, centred: true };

/** White on black, or red. For our own words alone, so that no note can pass for one of them. */
export const MARK = { ...STRONG, centred: true, inverted: true };
