import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import serveFolder from "@fastify/static";
import { createCleanUps } from "../cleanUps.js";
import { createThrowAwayDatabase } from "../database.js";
import { DEMO_LOGINS } from "../demo/restaurants.js";
import { seedDemo } from "../demo/seed.js";
import { platformPage } from "../platformPage/plugin.js";
import { exportPreview } from "../preview/expo.js";
import { startRelay } from "../preview/relay.js";
import { printerPlugin } from "../printer/plugin.js";
import { startServerProcess } from "../testing/serverProcess.js";
import { withPlatformClients } from "../testing/testRestaurant.js";
import { launchChromium, openPage } from "./chromium.js";

/**
 * All that `npm run dev` runs, and Chromium, on a throw-away database and ports the system picks.
 * @param {string} [options.previewDir] an earlier `exportPreview`, to save making one
 * @param {number | string} [options.at] the time at which the server's clock starts
 * @param {(text: string) => void} [options.onProblem] hears of page errors and console errors
 */
export async function startDemo({ previewDir, at, onProblem = console.error } = {}) {
	const cleanUps = createCleanUps();
	try {
		return await assemble({ previewDir, at, onProblem, cleanUps });
	} catch (error) {
		await cleanUps.run();
		throw error;
	}
}

async function assemble({ previewDir, at, onProblem, cleanUps }) {
	const root = previewDir ?? (await exportToTemporaryFolder(cleanUps));
	const { server, restaurants } = await startSeededServer(at, cleanUps);
	const pages = [
		[serveFolder, { root }],
		[printerPlugin, { ports: [0, 0] }],
		[platformPage, { apiUrl: server.apiUrl, restaurants }],
	];
	const relay = await startRelay({ port: 0, server, pages });
	cleanUps.add(relay.close);
	const browser = await launchChromium();
	cleanUps.add(() => browser.close());

	const open = (url, size) => openPage(browser, { ...size, url: relay.url + url, onProblem });

	return {
		url: relay.url,
		server,
		restaurants,
		restaurant: await withPlatformClients(server, { ...restaurants[0], logins: DEMO_LOGINS }),
		openPlatformPage: (size) => open("/platform/", size),
		closePages: () => Promise.all(browser.contexts().map((context) => context.close())),
		stop: cleanUps.run,

		/** With no `role`, the tablet is a fresh install. `look` takes `mode` and `textSize`. */
		async openTablet({ role, width, height, ...look } = {}) {
			const link = new URLSearchParams({ ...look, ...(role && { as: role }) });
			const page = await open(`/?${link}`, { width, height });
			await page.locator("#root").getByText(/\w/).first().waitFor();
			return page;
		},
	};
}

async function exportToTemporaryFolder(cleanUps) {
	const folder = await mkdtemp(path.join(tmpdir(), "passbell-preview-"));
	cleanUps.add(() => rm(folder, { recursive: true, force: true }));
	await exportPreview(folder);
	return folder;
}

async function startSeededServer(at, cleanUps) {
	const database = await createThrowAwayDatabase();
	cleanUps.add(database.drop);
	const server = await startServerProcess({ databaseUrl: database.url, startsAt: at });
	cleanUps.add(server.kill);
	return { server, restaurants: await seedDemo(database.url, await server.clock.now()) };
}
