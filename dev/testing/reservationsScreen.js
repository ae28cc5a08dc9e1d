import DatePicker from "../standIns/DatePicker.jsx";
import { listTables, reserveElsewhere } from "./reservations.js";
import { openApp, openTab } from "./testApp.jsx";
import { aVenue } from "./testTablet.js";

/** The Reservations tab of a restaurant with tables T1 and T2. */
export async function openReservations(...reservations) {
	const venue = await aVenue();
	await listTables(venue.restaurant, "T1", "T2");
	for (const fields of reservations) await reserveElsewhere(venue.restaurant, fields);
	const rig = await openApp({ venue, parts: { DatePicker } });
	await openTab("Reservations");
	return rig;
}
