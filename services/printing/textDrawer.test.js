import { createTextDrawer } from "./textDrawer.js";

const REQUEST = { text: "Soup", letterSize: { width: 24, height: 24 }, maxWidth: 384 };

/** As a tablet's Skia differs from CanvasKit's, which drawing.test.js uses to look at letters. */
function aTabletsSkia(readPixels) {
	const paragraph = {
		layout() {},
		paint() {},
		getLineMetrics: () => [{ left: 0, baseline: 20 }],
		getLongestLine: () => 50,
		dispose: jest.fn(),
	};
	const builder = { pushStyle: jest.fn(), addText: () => builder, build: () => paragraph };
	const surface = { getCanvas: () => ({ scale() {}, readPixels }), dispose: jest.fn() };
	const skia = {
		Skia: {
			ParagraphBuilder: { Make: () => builder },
			Surface: { Make: () => surface },
			Color: String,
		},
		AlphaType: {},
		ColorType: {},
		FontWeight: { Normal: 400 },
		TextAlign: {},
		TextDirection: {},
	};
	return { drawText: createTextDrawer(skia, { families: [] }), builder, paragraph, surface };
}

test("native objects are freed even when the pixels can't be read", async () => {
	const { drawText, paragraph, surface } = aTabletsSkia(() => null);

	await expect(drawText(REQUEST)).rejects.toThrow();

	expect(paragraph.dispose).toHaveBeenCalledTimes(1);
	expect(surface.dispose).toHaveBeenCalledTimes(1);
});

test("no style is undefined, though the request leaves out all that it may", async () => {
	const { drawText, builder } = aTabletsSkia(() => []);

	await drawText(REQUEST);

	expect(Object.values(builder.pushStyle.mock.lastCall[0])).not.toContain(undefined);
});
