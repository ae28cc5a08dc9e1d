import { chromium } from "playwright-core";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function launchChromium() {
	const executablePath =
		process.env.CHROMIUM_PATH ||
		NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
	if (!executablePath) {
		throw new Error("Can't find Chromium. Put it on PATH, or set CHROMIUM_PATH to its program.");
	}
	return chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic"] });
}

/** Opens a page with storage of its own, as a separate tablet has. */
export async function openPage(browser, { url, width = 1280, height = 800, onProblem }) {
	const page = await browser.newPage({ viewport: { width, height } });
	page.on("pageerror", (error) => onProblem(`Page error: ${error.stack}`));
	page.on("console", (message) => {
		if (message.type() === "error") onProblem(`Console error: ${message.text()}`);
	});
	await page.goto(url);
	return page;
}
