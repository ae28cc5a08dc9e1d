// Draws every scene in every look and size into screenshots/, and checks each one's controls.
// `npm run screenshots -- sales --look dark --size 960x600` draws fewer. Each may be repeated.
import { rm } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { startDemo } from "../browser/demo.js";
import { exportPreview } from "../preview/expo.js";
import { findFaultyControls } from "./controls.js";
import { SCENES } from "./scenes.js";
import { createStage } from "./stage.js";

const OUTPUT = "screenshots";
const PREVIEW = path.resolve("dev/.cache/screenshots-preview");
const FRIDAY_EVENING = "2027-01-08T19:40:00Z";
const FRAMES_TO_SETTLE = 4;
const SLIDE_TIME = 250;

// Several scenes cut the network or break the storage, and the browser logs each failure.
const STAGED_FAULTS = /Failed to load resource|WebSocket|Broken on purpose/;

const SIZES = ["1280x800", "960x600", "800x1280"];
// What these scenes show exists only at some sizes.
const OWN_SIZES = { "board-filter-dialog": ["960x600"], "tablet-required": ["390x844"] };

const LOOKS = {
	dark: { mode: "dark" },
	light: { mode: "light" },
	largest: { mode: "light", textSize: "largest" },
};

const { values: chosen, positionals: words } = parseArgs({
	allowPositionals: true,
	options: {
		look: { type: "string", multiple: true, default: Object.keys(LOOKS) },
		size: { type: "string", multiple: true, default: SIZES },
	},
});
const scenes = Object.entries(SCENES).filter(
	([name]) => words.length === 0 || words.some((word) => name.includes(word)),
);

function checkChoices(choices, known) {
	const unknown = choices.find((choice) => !known.includes(choice));
	if (unknown) throw new Error(`"${unknown}" is not one of ${known.join(", ")}`);
}

function report(problem) {
	console.error(problem);
	process.exitCode = 1;
}

/** Counts frames as well as time: on a busy machine, a new size takes long to lay out. */
async function settle(page) {
	for (let frame = 0; frame < FRAMES_TO_SETTLE; frame++) {
		await page.evaluate(() => new Promise(requestAnimationFrame));
	}
	await page.waitForTimeout(SLIDE_TIME);
}

async function drawAtEachSize(page, name, look) {
	for (const size of OWN_SIZES[name] ?? chosen.size) {
		const file = `${OUTPUT}/${name}/${look}-${size}.png`;
		const [width, height] = size.split("x").map(Number);
		await page.setViewportSize({ width, height });
		await settle(page);
		await page.screenshot({ path: file });
		for (const fault of await page.evaluate(findFaultyControls)) report(`${file}: ${fault}`);
	}
}

async function drawLook(look) {
	const onProblem = (text) => STAGED_FAULTS.test(text) || report(text);
	const demo = await startDemo({ previewDir: PREVIEW, at: FRIDAY_EVENING, onProblem });
	try {
		for (const [name, play] of scenes) {
			const stage = createStage(demo, LOOKS[look]);
			try {
				await play(stage);
				await drawAtEachSize(stage.page(), name, look);
			} catch (error) {
				report(`${name}/${look}: ${error.message}`);
			}
			await demo.closePages();
		}
	} finally {
		await demo.stop();
	}
}

checkChoices(chosen.look, Object.keys(LOOKS));
checkChoices(chosen.size, SIZES);
const drawsAll = process.argv.length === 2;
if (drawsAll) await rm(OUTPUT, { recursive: true, force: true });
await exportPreview(PREVIEW);
await Promise.all(chosen.look.map(drawLook));
console.log(`Drew ${scenes.length} scenes into ${OUTPUT}/`);
