import { useNewOrderCount } from "../../hooks/useBoard.js";
import { useAwaitingCount } from "../../hooks/useOutstanding.js";
import { useUnseenBookings } from "../../hooks/useReservationLists.js";
import { PillTabs } from "../ui/index.js";

/** A tab for each screen, with a count of what waits there. */
export default function ScreenTabs({ tabs, hasRoomForFullNames, ...pillProps }) {
	const counts = {
		Orders: useNewOrderCount(),
		"Awaiting Payment": useAwaitingCount(),
		Reservations: useUnseenBookings().length,
	};
	const options = tabs.map(({ name, shortName, icon }) => ({
		value: name,
		label: name,
		shortLabel: hasRoomForFullNames ? undefined : shortName,
		icon,
		count: counts[name],
	}));

	return <PillTabs label="Screens" options={options} {...pillProps} />;
}
