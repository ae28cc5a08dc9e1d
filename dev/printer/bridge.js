// A browser has no TCP, so dev/standIns/relaySockets.js reaches the virtual printers through here.
import { createConnection } from "node:net";

/** Starts a reply of server-sent events, and returns `send(event, data)`. */
export function startEvents(reply) {
	reply.hijack();
	reply.raw.writeHead(200, { "content-type": "text/event-stream", "cache-control": "no-store" });
	return (event, data = null) =>
		reply.raw.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
}

/** @param printerAt gives the virtual printer that a `{host, port}` names, if any */
export async function socketBridge(app, { printerAt }) {
	const sockets = new Map();

	app.get("/printers/sockets/:id", ({ params, query }, reply) => {
		const send = startEvents(reply);
		// The request only picks a virtual printer. No address from it is ever dialled.
		const printer = printerAt(query);
		if (!printer) {
			send("failure", "The preview reaches only its virtual printers");
			return;
		}

		const socket = createConnection({ host: printer.host, port: printer.port, noDelay: true });
		sockets.set(params.id, socket);
		socket.on("connect", () => send("connect"));
		socket.on("data", (bytes) => send("data", [...bytes]));
		socket.on("error", (error) => send("failure", error.message));
		socket.on("end", () => send("end"));
		reply.raw.on("close", () => {
			sockets.delete(params.id);
			socket.end();
		});
	});

	app.addContentTypeParser(
		"application/octet-stream",
		{ parseAs: "buffer" },
		async (_request, body) => body,
	);

	app.post("/printers/sockets/:id", ({ params, body }) => {
		const socket = sockets.get(params.id);
		const isWritten = Boolean(socket?.writable);
		if (isWritten) socket.write(body);
		return { isWritten };
	});
}
