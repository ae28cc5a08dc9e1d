import { wait } from "../../services/wait.js";
import { clock } from "../clock.js";

/** Taps and polls get their turn between one line of a long ticket and the next. */
export async function drawText(request) {
	// Most tickets need no drawing, so start-up doesn't wait for Skia's 250 modules.
	const { drawWithSkia } = await import("./skiaText.js");
	await wait(clock, 0);
	return drawWithSkia(request);
}
