import * as skia from "@shopify/react-native-skia";
import { createTextDrawer } from "../../services/printing/textDrawer.js";
import { wait } from "../../services/wait.js";
import { clock } from "../clock.js";

// No font of our own: for a character that these lack, Skia asks the system for a font that has it.
const drawNow = createTextDrawer(skia, {
	provider: skia.Skia.TypefaceFontProvider.Make(),
	families: ["sans-serif", "Helvetica Neue"],
});

/** Taps and polls get their turn between one line of a long ticket and the next. */
export async function drawText(request) {
	await wait(clock, 0);
	return drawNow(request);
}
