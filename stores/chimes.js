// A chime is news that needs no answer. Its source is `{subscribe, getChimes}`, where `getChimes()`
// lists a Message for each thing that is still news. Each sounds once, also across a restart.
import { oldestFirst } from "@passbell/domain/orders/board.js";
import { AUTO_ACCEPT } from "@passbell/domain/orders/placing.js";
import { arrivalMessage } from "../services/alerts/messages.js";

export function orderChimes(orders) {
	return {
		subscribe: orders.subscribe,
		getChimes: () =>
			orders
				.getState()
				.open.filter(isUntouchedSinceAutoAccept)
				.sort(oldestFirst)
				.map(arrivalMessage),
	};
}

function isUntouchedSinceAutoAccept(order) {
	return order.timeline.at(-1)?.who === AUTO_ACCEPT;
}
