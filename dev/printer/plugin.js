import path from "node:path";
import serveFolder from "@fastify/static";
import { LOOPBACK_NAMES } from "../preview/relay.js";
import { socketBridge, startEvents } from "./bridge.js";
import { drawText } from "./drawText.js";
import { BLUETOOTH_PRINTER } from "./pretendBluetooth.js";
import { CONDITIONS, MODELS } from "./printerModel.js";
import { startVirtualPrinter } from "./virtualPrinter.js";

const PAPERS_SHOWN = 20;

const PRINTERS = [
	{ name: "Kitchen", connection: "tcp" },
	{ name: BLUETOOTH_PRINTER.name, connection: "bluetooth" },
];

const conditionsSchema = {
	params: { type: "object", properties: { position: { enum: Object.keys(PRINTERS) } } },
	body: {
		type: "object",
		propertyNames: { enum: ["model", ...Object.keys(CONDITIONS)] },
		properties: { model: { enum: Object.keys(MODELS) } },
		additionalProperties: { type: "boolean" },
	},
};

/**
 * Runs the preview's two virtual printers, and serves their paper and switches at /printers/.
 * @param {[number, number]} options.ports 0 lets the system pick
 */
export async function printerPlugin(app, { ports }) {
	const printers = [];
	app.addHook("onClose", () => Promise.all(printers.map((printer) => printer.close())));
	for (const port of ports) printers.push(await startVirtualPrinter({ port }));
	printers.at(-1).setState({ model: BLUETOOTH_PRINTER.name });

	function printerAt({ host, port }) {
		if (host === BLUETOOTH_PRINTER.id) return printers.at(-1);
		return printers.find((own) => LOOPBACK_NAMES.includes(host) && own.port === Number(port));
	}

	const describeAll = () =>
		printers.map(({ host, port, getState }, position) => {
			const { papers, ...conditions } = getState();
			return {
				...PRINTERS[position],
				host,
				port,
				conditions,
				models: Object.keys(MODELS),
				columns: MODELS[conditions.model].columns,
				papers: papers.slice(-PAPERS_SHOWN),
			};
		});

	app.register(serveFolder, { root: path.join(import.meta.dirname, "page"), prefix: "/printers/" });
	app.register(socketBridge, { printerAt });
	app.get("/printers/all", async () => describeAll());

	app.post("/printers/drawings", async ({ body }) => {
		const rows = await drawText(body);
		return rows.map((row) => Buffer.from(row).toString("base64"));
	});

	app.get("/printers/changes", (_request, reply) => {
		const send = startEvents(reply);
		const sendAll = () => send("printers", describeAll());
		for (const printer of printers) reply.raw.on("close", printer.subscribe(sendAll));
		sendAll();
	});

	app.patch("/printers/:position", { schema: conditionsSchema }, async ({ params, body }) => {
		printers[params.position].setState(body);
		return describeAll()[params.position];
	});
}
