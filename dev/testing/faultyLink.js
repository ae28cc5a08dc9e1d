import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A loopback TCP relay to `{ host, port }` that can fail in the ways that networks do. */
export async function openFaultyLink(firstTarget) {
	const sockets = new Set();
	const silenced = new WeakSet();
	let target = firstTarget;
	let fault = null;

	function forward(from, to, { isReply }) {
		sockets.add(from);
		from.on("data", (bytes) => {
			if (fault === "blackOut" || (fault === "loseReplies" && isReply)) silenced.add(from);
			if (!silenced.has(from)) to.write(bytes);
		});
		from.on("error", () => to.destroy());
		from.on("close", () => {
			sockets.delete(from);
			to.destroySoon();
		});
		if (fault === "hold") from.pause();
	}

	const relay = createServer({ noDelay: true }, (near) => {
		if (fault === "cut" || target === null) return near.destroy();
		const far = connect({ ...target, noDelay: true });
		forward(near, far, { isReply: false });
		forward(far, near, { isReply: true });
	});
	await once(relay.listen(0, "127.0.0.1"), "listening");

	/** Drops every connection, and each new one until `restore`. */
	function cut() {
		fault = "cut";
		for (const socket of sockets) socket.destroy();
	}

	return {
		port: relay.address().port,
		cut,
		/** The connections that exist stay open but go silent for good. New ones work. */
		stall() {
			for (const socket of sockets) silenced.add(socket);
		},
		/** Any connection that is used before `restore` stays open but goes silent for good. */
		blackOut() {
			fault = "blackOut";
		},
		/** Like `blackOut`, except that the target still hears what is sent to it. */
		loseReplies() {
			fault = "loseReplies";
		},
		/** Nothing is lost, but nothing arrives until `restore`. */
		hold() {
			fault = "hold";
			for (const socket of sockets) socket.pause();
		},
		restore() {
			fault = null;
			for (const socket of sockets) socket.resume();
		},
		/** Where new connections go. Null drops them. */
		pointAt(nextTarget) {
			target = nextTarget;
		},
		async close() {
			cut();
			await once(relay.close(), "close");
		},
	};
}

/** A faulty link to PostgreSQL, with the `databaseUrl` that leads through it. */
export async function openDatabaseLink(directUrl) {
	const url = new URL(directUrl);
	const link = await openFaultyLink({ host: url.hostname, port: Number(url.port || 5432) });
	url.host = `127.0.0.1:${link.port}`;
	return { ...link, databaseUrl: url.href };
}
