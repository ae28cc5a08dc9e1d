// The tablet's own drawing code in Node: Skia's CanvasKit build, with Noto as the system's fonts.
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { createTextDrawer } from "../../services/printing/textDrawer.js";

const load = createRequire(import.meta.url);

const FONT_PACKAGES = {
	NotoSans: "noto-sans",
	NotoSansArabic: "noto-sans-arabic",
	NotoSansHebrew: "noto-sans-hebrew",
	NotoSansDevanagari: "noto-sans-devanagari",
	NotoSansThai: "noto-sans-thai",
	NotoSansSC: "noto-sans-sc",
	NotoSansKR: "noto-sans-kr",
};
const WEIGHTS = ["400Regular", "700Bold"];

let drawer;

/** Skia and the fonts load at the first call, as most tickets need neither. */
export async function drawText(request) {
	drawer ??= loadDrawer();
	return (await drawer)(request);
}

async function loadDrawer() {
	await load("@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js").LoadSkiaWeb();
	const headless = load("@shopify/react-native-skia/lib/commonjs/headless/index.js");
	const { Skia } = headless.getSkiaExports();
	const provider = Skia.TypefaceFontProvider.Make();

	for (const [family, name] of Object.entries(FONT_PACKAGES)) {
		for (const weight of WEIGHTS) {
			const file = load.resolve(`@expo-google-fonts/${name}/${weight}/${family}_${weight}.ttf`);
			const data = Skia.Data.fromBytes(await readFile(file));
			provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), family);
		}
	}
	return createTextDrawer(
		{ ...headless, Skia },
		{ provider, families: Object.keys(FONT_PACKAGES) },
	);
}
