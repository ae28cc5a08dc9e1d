// Remakes everything in assets/. Run it with `node dev/assets/main.js`.
import { writeFile } from "node:fs/promises";
import { launchChromium } from "../browser/chromium.js";
import { drawImages } from "./images.js";
import { synthesiseSounds } from "./sounds.js";

const save = (file, bytes) => writeFile(new URL(`../../assets/${file}`, import.meta.url), bytes);

for (const [name, wav] of synthesiseSounds()) await save(`sounds/${name}.wav`, wav);

const browser = await launchChromium();
try {
	for (const { name, size, svg } of drawImages()) {
		const page = await browser.newPage({ viewport: { width: size, height: size } });
		await page.setContent(`<body style="margin: 0">${svg}</body>`);
		await save(`images/${name}.png`, await page.screenshot({ omitBackground: true }));
	}
} finally {
	await browser.close();
}
