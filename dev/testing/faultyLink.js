import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A loopback TCP relay to `{ host, port }` that can fail in the two ways that networks do. */
export async function openFaultyLink(target) {
	const sockets = new Set();
	let isCut = false;

	function forward(from, to) {
		sockets.add(from);
		from.pipe(to);
		from.on("error", () => to.destroy());
		from.on("close", () => {
			sockets.delete(from);
			to.destroy();
		});
	}

	const relay = createServer({ noDelay: true }, (near) => {
		if (isCut) return near.destroy();
		const far = connect({ ...target, noDelay: true });
		forward(near, far);
		forward(far, near);
	});
	await once(relay.listen(0, "127.0.0.1"), "listening");

	/** Drops every connection, and each new one until `restore`. */
	function cut() {
		isCut = true;
		for (const socket of sockets) socket.destroy();
	}

	return {
		port: relay.address().port,
		cut,
		restore() {
			isCut = false;
		},
		/** The connections that exist stay open but go silent for good. New ones work. */
		stall() {
			for (const socket of sockets) socket.unpipe().resume();
		},
		async close() {
			cut();
			await once(relay.close(), "close");
		},
	};
}
