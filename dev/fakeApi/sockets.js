import { EventEmitter } from "node:events";
import pLimit from "p-limit";
import { createNewsReader, tellNews } from "../../server/nudges/news.js";
import { sha256 } from "../../server/secrets.js";

// So that the tablet shares no object with the storage.
const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** As much of socket.io's client as a tablet uses. `changes` emits a changed tenant's id. */
export function createSocketFactory({ api, storage, clock, changes }) {
	return function openSocket(_url, { auth }) {
		const socket = Object.assign(new EventEmitter(), { active: false, connect, disconnect });
		const inTurn = pLimit(1);
		let readNews;

		const tellOfChange = () => inTurn(async () => tellNews(socket, overTheWire(await readNews())));

		function admit({ restaurant }) {
			if (!socket.active) return;
			readNews = createNewsReader({ storage, clock }, restaurant);
			changes.on(auth.tenantId, tellOfChange);
			socket.emit("connect");
		}

		function refuse({ message, code }) {
			socket.active = false;
			socket.emit("connect_error", Object.assign(new Error(message), { data: { code } }));
		}

		function connect() {
			socket.active = true;
			api
				.admitStaff({ tokenHash: sha256(auth.token), tenantId: auth.tenantId })
				.then(admit, refuse);
		}

		function disconnect() {
			socket.active = false;
			changes.off(auth.tenantId, tellOfChange);
		}

		connect();
		return socket;
	};
}
