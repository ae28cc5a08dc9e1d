import { execFile, spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import { promisify } from "node:util";
import { eventually, walk } from "../../dev/testing/apiChecks.js";
import { setUpTestServer } from "../../dev/testing/testServer.js";
import { setUpReceivers } from "../../dev/testing/testWebhooks.js";

const GUIDE = readFileSync(new URL("../../docs/api.md", import.meta.url), "utf8");
const EXAMPLES = [...GUIDE.matchAll(/```js\n(.+?)```/gs)].map(([, code]) => code);
const RECEIVER = EXAMPLES.find((code) => code.includes("function onWebhook"));

const receivers = setUpReceivers();
// A receiver checks a signature's age by the real time.
const server = setUpTestServer({ receivers, startsAt: Date.now() });

const nodeRunning = (script) => [process.execPath, ["--input-type=module", "--eval", script]];

test("the guide's examples print what their comments say", async () => {
	const { storefrontKey, logins } = await server.addRestaurant();
	const script = EXAMPLES.filter((code) => code !== RECEIVER).join("\n");
	const env = {
		...receivers.env,
		API: server.apiUrl,
		STOREFRONT_KEY: storefrontKey,
		EMAIL: logins.staff.email,
		PASSWORD: logins.staff.password,
	};

	const { stdout } = await promisify(execFile)(...nodeRunning(script), { env });

	const comments = [...script.matchAll(/; \/\/ (.+)/g)].map(([, printed]) => printed);
	expect(stdout.trimEnd().split("\n")).toEqual(comments);
});

test("the guide's receiver ends up with an order's latest state", async () => {
	const restaurant = await server.addRestaurant();
	const { url, secret, stop } = await receivers.addFor(server, restaurant);
	await stop();
	const script = `${RECEIVER}
		import { createServer } from "node:https";
		createServer(${JSON.stringify(receivers.certificate)}, async (request, reply) => {
			await onWebhook(request, reply);
			console.log([...latest.values()][0].data.status);
		}).listen(${new URL(url).port}, "127.0.0.1");`;
	const receiver = spawn(...nodeRunning(script), { env: { WEBHOOK_SECRET: secret } });
	let printed = "";
	receiver.stdout.on("data", (chunk) => (printed += chunk));

	try {
		await walk(restaurant.webAdmin, await restaurant.placeOrder(), "accepted");

		await eventually(() => expect(printed).toMatch(/^\w+\naccepted\n$/));
	} finally {
		receiver.kill();
	}
});
