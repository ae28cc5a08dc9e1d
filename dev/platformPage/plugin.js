import serveFolder from "@fastify/static";
import { DEMO_LOGINS } from "../demo/restaurants.js";
import { PROJECT_FOLDER } from "../folders.js";

const FONTS = "node_modules/@expo-google-fonts";

/** What the page loads from outside its folder, by the URL that a browser asks for. */
const BORROWED_FILES = {
	"/constants/orderLabels.js": "constants/orderLabels.js",
	"/constants/theme.js": "constants/theme.js",
	"/demo/chance.js": "dev/demo/chance.js",
	"/demo/customers.js": "dev/demo/customers.js",
	"/demo/menus.js": "dev/demo/menus.js",
	"/demo/restaurants.js": "dev/demo/restaurants.js",
	"/domain/names.js": "domain/names.js",
	"/preview/relayPath.js": "dev/preview/relayPath.js",
	"/favicon.ico": "assets/images/icon.png",
	"/fonts/display.ttf": `${FONTS}/fraunces/700Bold/Fraunces_700Bold.ttf`,
	"/fonts/regular.ttf": `${FONTS}/inter/500Medium/Inter_500Medium.ttf`,
	"/fonts/bold.ttf": `${FONTS}/inter/700Bold/Inter_700Bold.ttf`,
};

/** Serves the page that stands in for the platform's storefront and web admin. */
export async function platformPage(app, { apiUrl, restaurants }) {
	app.register(serveFolder, { root: import.meta.dirname, prefix: "/platform", redirect: true });
	app.get("/platform/demo.json", async () => ({ apiUrl, restaurants, logins: DEMO_LOGINS }));
	for (const [url, file] of Object.entries(BORROWED_FILES)) {
		app.get(url, (_request, reply) => reply.sendFile(file, PROJECT_FOLDER));
	}
}
