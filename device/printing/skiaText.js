import * as skia from "@shopify/react-native-skia";
import { createTextDrawer } from "../../services/printing/textDrawer.js";

// No font of our own: for a character that these lack, Skia asks the system for a font that has it.
export const drawWithSkia = createTextDrawer(skia, {
	provider: skia.Skia.TypefaceFontProvider.Make(),
	families: ["sans-serif", "Helvetica Neue"],
});
