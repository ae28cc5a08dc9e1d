import { once } from "node:events";
import { createServer } from "node:net";
import pLimit from "p-limit";
import { createPrinterModel } from "./printerModel.js";

const LOOPBACK = "127.0.0.1";

/**
 * A printer model on a loopback TCP port, which the system picks unless one is given.
 * Like a real one, it serves one connection at a time. Unplugged, it resets every connection but
 * keeps its port, so that nothing else can take it.
 */
export async function startVirtualPrinter({ port = 0 } = {}) {
	const model = createPrinterModel();
	const sockets = new Set();
	const inTurn = pLimit(1);
	const resetAll = () => sockets.forEach((socket) => socket.destroyed || socket.resetAndDestroy());

	async function serve(socket, closed) {
		const session = model.connect((bytes) => socket.write(bytes));
		socket.on("data", session.receive);
		await closed;
		session.end();
	}

	const server = createServer({ noDelay: true }, (socket) => {
		// A tablet that is killed resets its connection, which to a printer is just the end of a job.
		socket.on("error", () => socket.destroy());
		if (model.getState().isUnplugged) return socket.resetAndDestroy();
		sockets.add(socket);
		model.setState(({ connectionsTaken = 0 }) => ({ connectionsTaken: connectionsTaken + 1 }));
		const closed = new Promise((resolve) => socket.once("close", resolve));
		inTurn(serve, socket, closed).then(() => sockets.delete(socket));
	});
	model.subscribe(({ isUnplugged }) => isUnplugged && resetAll());
	await once(server.listen(port, LOOPBACK), "listening");

	return {
		...model,
		host: LOOPBACK,
		port: server.address().port,

		async close() {
			resetAll();
			await once(server.close(), "close");
		},
	};
}
