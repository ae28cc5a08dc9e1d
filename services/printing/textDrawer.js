// The first letter sets a paragraph's direction. These blocks hold Hebrew, Arabic and their kin.
const STARTS_RIGHT_TO_LEFT = /^\P{L}*(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;
const NEEDS_A_GLYPH = /[^ -~\p{M}\p{Cf}]/gu;
const UNASSIGNED_CHARACTER = "\u0378";
const GLYPH_TRIAL = { letterSize: { width: 24, height: 24 }, maxWidth: 400 };

// In letter heights. Thai and Vietnamese stack their accents, and Arabic hangs low.
const ROOM_ABOVE_BASELINE = 1.4;
const ROOM_BELOW_BASELINE = 0.7;
const LINE_SPACING = 1.35;

/** Dots for a stroke that reaches past its letter's box. */
const OVERHANG = 2;

/** Under half, so that thin strokes don't break up. */
const OPACITY_OF_A_DOT = 112;

/**
 * Makes the device part `drawText`. It needs no view, so it works with the app swiped away.
 *
 * @param skia what @shopify/react-native-skia exports, on a tablet or over CanvasKit
 * @param fonts.provider a TypefaceFontProvider. A tablet adds its system's fonts to it.
 * @param {string[]} fonts.families the first choices, in order
 */
export function createTextDrawer(skia, { provider, families }) {
	const { Skia, AlphaType, ColorType, FontWeight, TextAlign, TextDirection } = skia;
	const outlines = new Map();

	// On a tablet, a style with an undefined value throws.
	function buildParagraph({ text, letterSize, bold, centred, locale }) {
		const paragraphStyle = {
			textAlign: centred ? TextAlign.Center : TextAlign.Start,
			textDirection: STARTS_RIGHT_TO_LEFT.test(text) ? TextDirection.RTL : TextDirection.LTR,
		};
		const builder = Skia.ParagraphBuilder.Make(paragraphStyle, provider);
		try {
			builder.pushStyle({
				color: Skia.Color("black"),
				fontFamilies: families,
				fontSize: letterSize.height,
				fontStyle: { weight: bold ? FontWeight.Bold : FontWeight.Normal },
				heightMultiplier: LINE_SPACING,
				locale: locale ?? "en",
			});
			return builder.addText(text).build();
		} finally {
			// A tablet's builder has no `dispose`, and is left to the garbage collector.
			builder.dispose?.();
		}
	}

	function paint(paragraph, { letterSize, maxWidth }) {
		const stretch = letterSize.width / letterSize.height;
		paragraph.layout((maxWidth - OVERHANG) / stretch);
		const lines = paragraph.getLineMetrics();
		const left = Math.min(...lines.map((line) => line.left));
		const top = Math.round(ROOM_ABOVE_BASELINE * letterSize.height) - lines[0].baseline;
		const height = Math.ceil(top + lines.at(-1).baseline + ROOM_BELOW_BASELINE * letterSize.height);
		const width = Math.floor(Math.min(paragraph.getLongestLine() * stretch + OVERHANG, maxWidth));

		const surface = Skia.Surface.Make(width, height);
		try {
			const canvas = surface.getCanvas();
			canvas.scale(stretch, 1);
			paragraph.paint(canvas, -left, top);
			const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
			return pictureOf(canvas.readPixels(0, 0, { width, height, ...format }), width, height);
		} finally {
			surface.dispose();
		}
	}

	function draw(request) {
		const paragraph = buildParagraph(request);
		try {
			return paint(paragraph, request);
		} finally {
			paragraph.dispose();
		}
	}

	function outlineOf(character) {
		if (!outlines.has(character)) {
			const rows = draw({ text: character, ...GLYPH_TRIAL });
			outlines.set(character, rows.map((row) => [row.indexOf(1), row.lastIndexOf(1)]).join());
		}
		return outlines.get(character);
	}

	/**
	 * Skia doesn't tell JavaScript that no font has a character, but draws the same box as for one
	 * that doesn't exist. Only the outlines are compared, as an iPad puts a sign inside the box.
	 */
	const isMissing = (character) => outlineOf(character) === outlineOf(UNASSIGNED_CHARACTER);

	/**
	 * Wraps and draws one paragraph, as a picture that is just wide enough. Its first baseline is at
	 * the same height for every text of that size. Rejects if a character is in no font.
	 *
	 * @param {{text: string, letterSize: {width: number, height: number}, maxWidth: number,
	 *   bold?: boolean, centred?: boolean, locale?: string}} request sizes are in dots
	 */
	return async function drawText(request) {
		if (request.text.match(NEEDS_A_GLYPH)?.some(isMissing)) {
			throw new Error("No font has one of the characters");
		}
		return draw(request);
	};
}

function pictureOf(pixels, width, height) {
	return Array.from({ length: height }, (_, y) => {
		const row = new Uint8Array(width);
		for (let x = 0; x < width; x += 1) {
			if (pixels[(y * width + x) * 4 + 3] >= OPACITY_OF_A_DOT) row[x] = 1;
		}
		return row;
	});
}
