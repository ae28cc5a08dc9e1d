import { aVenue } from "./testTablet.js";

/** Makes a storefront order that a tablet at `aVenueOnNewerServer()` can't read. */
export const UNREADABLE = { note: "Unreadable" };

/** A venue whose tablets are sent some orders with a status that they don't know. */
export async function aVenueOnNewerServer(isUnreadable = ({ note }) => note === UNREADABLE.note) {
	const venue = await aVenue();
	const { network } = venue.server;
	const withNewStatus = (_key, value) =>
		value?.timeline && isUnreadable(value) ? { ...value, status: "on_hold" } : value;

	async function httpAdapter(config) {
		const response = await network.httpAdapter(config);
		return { ...response, data: JSON.parse(response.data, withNewStatus) };
	}

	function openSocket(url, options) {
		const socket = network.openSocket(url, options);
		const emit = socket.emit.bind(socket);
		socket.emit = (event, ...sent) =>
			emit(event, ...JSON.parse(JSON.stringify(sent), withNewStatus));
		return socket;
	}

	return { ...venue, server: { ...venue.server, network: { httpAdapter, openSocket } } };
}
