// Draws every scene in every look and size into screenshots/, and checks each one's controls.
// `npm run screenshots -- sales` draws only the scenes whose names contain "sales".
import { rm } from "node:fs/promises";
import path from "node:path";
import { startDemo } from "../browser/demo.js";
import { exportPreview } from "../preview/expo.js";
import { BOARD_SCENES } from "./boardScenes.js";
import { CHANGE_SCENES } from "./changeScenes.js";
import { findFaultyControls } from "./controls.js";
import { EVERYDAY_SCENES } from "./everydayScenes.js";
import { FEED_SCENES } from "./feedScenes.js";
import { LATER_SCENES } from "./laterScenes.js";
import { MONEY_SCENES } from "./moneyScenes.js";
import { RESERVATION_SCENES } from "./reservationScenes.js";
import { SALES_SCENES } from "./salesScenes.js";
import { SEARCH_SCENES } from "./searchScenes.js";
import { OPERATOR_SCENES } from "./operatorScenes.js";
import { createStage } from "./stage.js";
import { TROUBLE_SCENES } from "./troubleScenes.js";
import { WRITE_SCENES } from "./writeScenes.js";

const OUTPUT = "screenshots";
const PREVIEW = path.resolve("dev/.cache/screenshots-preview");
const FRIDAY_EVENING = "2027-01-08T19:40:00Z";
const TIME_TO_SETTLE = 400;

const SIZES = [
	{ width: 1280, height: 800 },
	{ width: 960, height: 600 },
	{ width: 800, height: 1280 },
];

const LOOKS = {
	dark: { mode: "dark" },
	light: { mode: "light" },
	largest: { mode: "dark", textSize: "largest" },
};

const filter = process.argv[2] ?? "";
const scenes = Object.entries({
	...EVERYDAY_SCENES,
	...BOARD_SCENES,
	...SEARCH_SCENES,
	...SALES_SCENES,
	...RESERVATION_SCENES,
	...FEED_SCENES,
	...LATER_SCENES,
	...MONEY_SCENES,
	...CHANGE_SCENES,
	...OPERATOR_SCENES,
	...WRITE_SCENES,
	...TROUBLE_SCENES,
}).filter(([name]) => name.includes(filter));

function report(problem) {
	console.error(problem);
	process.exitCode = 1;
}

async function drawAtEachSize(page, name) {
	for (const size of SIZES) {
		const file = `${OUTPUT}/${name}-${size.width}x${size.height}.png`;
		await page.setViewportSize(size);
		await page.waitForTimeout(TIME_TO_SETTLE);
		await page.screenshot({ path: file });
		for (const fault of await page.evaluate(findFaultyControls)) report(`${file}: ${fault}`);
	}
}

async function drawLook([lookName, look]) {
	// Several scenes cut the network on purpose, and the browser logs each failed request.
	const onProblem = (text) => /Failed to load resource|WebSocket/.test(text) || report(text);
	const demo = await startDemo({ previewDir: PREVIEW, at: FRIDAY_EVENING, onProblem });
	try {
		for (const [name, play] of scenes) {
			const stage = createStage(demo, look);
			try {
				await play(stage);
				await drawAtEachSize(stage.page(), `${name}/${lookName}`);
			} catch (error) {
				report(`${name}/${lookName}: ${error.message}`);
			}
			await demo.closePages();
		}
	} finally {
		await demo.stop();
	}
}

if (!filter) await rm(OUTPUT, { recursive: true, force: true });
await exportPreview(PREVIEW);
await Promise.all(Object.entries(LOOKS).map(drawLook));
console.log(`Drew ${scenes.length} scenes into ${OUTPUT}/`);
