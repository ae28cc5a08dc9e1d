import { findRevoked } from "../accounts/queries.js";
import { logFailure } from "../logging.js";
import { createNewsReader, tellNews } from "./news.js";

/** This process's sockets, in a room for each tenant. */
export function createRooms({ storage, db, clock, log }) {
	const rooms = new Map();
	const everySocket = () => [...rooms.values()].flatMap((room) => [...room.sockets]);

	function join(socket, restaurant) {
		const tenantId = restaurant.tenant.id;
		const room = rooms.get(tenantId) ?? {
			sockets: new Set(),
			readNews: createNewsReader({ storage, clock }, restaurant),
			latestTurn: Promise.resolve(),
			hasTurnWaiting: false,
		};
		rooms.set(tenantId, room);
		room.sockets.add(socket);
		socket.on("disconnect", () => {
			room.sockets.delete(socket);
			if (room.sockets.size === 0) rooms.delete(tenantId);
		});
	}

	/** Disconnects those that have lost access, and gives the rest. */
	async function keepAdmitted(sockets) {
		if (sockets.length === 0) return [];
		const credentials = sockets.map(({ data }) => data);
		for (const position of await findRevoked(db, credentials, clock.now())) {
			sockets[position].disconnect(true);
		}
		return sockets.filter((socket) => socket.connected);
	}

	/** Logins are checked after the read, so one that ended before a change never hears of it. */
	async function tell(room) {
		room.hasTurnWaiting = false;
		const news = await room.readNews();
		for (const socket of await keepAdmitted([...room.sockets])) tellNews(socket, news);
	}

	return {
		join,

		/** Changes go out in order. A burst of them costs one more turn, after the one under way. */
		tellOfChange(tenantId) {
			const room = rooms.get(tenantId);
			if (!room || room.hasTurnWaiting) return;
			room.hasTurnWaiting = true;
			room.latestTurn = room.latestTurn
				.then(() => tell(room))
				.catch((error) => logFailure(log, error, "A change could not be passed on"));
		},

		nudgeAll: () => everySocket().forEach((socket) => socket.emit("changed")),

		dropRevoked: () =>
			keepAdmitted(everySocket()).catch((error) =>
				logFailure(log, error, "Sockets could not be rechecked"),
			),
	};
}
