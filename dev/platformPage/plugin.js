import serveFolder from "@fastify/static";
import { DEMO_LOGINS } from "../demo/restaurants.js";

/** Serves the page that stands in for the platform's storefront and web admin. */
export async function platformPage(app, { apiUrl, restaurants }) {
	await app.register(serveFolder, {
		root: import.meta.dirname,
		prefix: "/platform",
		redirect: true,
	});
	app.get("/favicon.ico", (_request, reply) => reply.sendFile("bell.svg"));
	app.get("/platform/demo.json", async () => ({ apiUrl, restaurants, logins: DEMO_LOGINS }));
}
