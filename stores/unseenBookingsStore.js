import { reservationShape } from "@passbell/domain/api/shapes.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { counted } from "../constants/wording.js";

/** Online bookings and cancellations that nobody has looked at, on this tablet or another. */
export function createUnseenBookingsStore({ request, lists, write }) {
	const store = createStore(() => ({ isListOpen: false }));
	const list = lists.keep({
		key: ["unseenBookings"],
		follows: ["reservations"],
		fetch: async () => (await request("listUnseenBookings")).reservations,
		shape: v.array(reservationShape),
	});

	return {
		...store,
		list,
		openList: () => store.setState({ isListOpen: true }),
		closeList: () => store.setState({ isListOpen: false }),

		async markSeen(bookings) {
			const { reservations } = await write({
				name: `Mark ${counted(bookings.length, "online booking")} as seen`,
				call: "markBookingsSeen",
				subjectId: "unseenBookings",
				body: { reservations: bookings.map(({ id, state }) => ({ id, state })) },
			});
			list.show(() => reservations);
		},
	};
}
