import { wasClaimedElsewhere } from "@passbell/domain/orders/tickets.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import { DAY } from "@passbell/domain/time.js";
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createSavedValue } from "../../services/storage/savedValue.js";
import { createSharedSave } from "../../services/storage/sharedSave.js";

// Last night's backup may be restored at the end of today.
const REMEMBERED_FOR = 2 * DAY;
// Android cannot read back a row of more than 2 MB.
const MOST_REMEMBERED = 10_000;

const timesShape = v.array(v.tuple([v.string(), v.number()]));
const memoryShape = v.object({ sentTickets: timesShape, servedElsewhere: timesShape });

// Release 1.0.0 kept these among its print jobs.
const firstMemoryShape = v.object({
	sent: v.optional(v.array(v.object({ ticketId: v.nullable(v.string()) }))),
	stationsElsewhere: v.optional(v.array(v.string())),
});

/**
 * What this tablet has seen of one tenant's printing, kept through a sign-out.
 * - `sentTickets`: by ticket id, when it learnt that some tablet sent it, or may have. A restored
 *   backup can make such a ticket due again.
 * - `servedElsewhere`: by station, when the first ticket that another tablet claimed fell due.
 */
export function createPrintMemoryStore({ device, tenantId, serverClock }) {
	const store = createStore(() => ({ sentTickets: new Map(), servedElsewhere: new Map() }));
	const saved = createSavedValue(device, `tenant/${tenantId}/printMemory`, memoryShape);
	const firstSaved = createSavedValue(device, `tenant/${tenantId}/printJobs`, firstMemoryShape);
	const wasSent = (ticketId) => store.getState().sentTickets.has(ticketId);
	const save = createSharedSave(saved, () => ({
		sentTickets: [...store.getState().sentTickets],
		servedElsewhere: [...store.getState().servedElsewhere],
	}));

	function change(state) {
		store.setState(state);
		save().catch((error) => device.log.warn("Sent tickets not saved", error));
	}

	/** In place, as a copy for each ticket would cost as much as two days have tickets. */
	function noteSent(ticketIds) {
		const added = ticketIds.filter((id) => !wasSent(id));
		if (added.length === 0) return;
		const { sentTickets } = store.getState();
		const now = serverClock.now();
		for (const id of added) sentTickets.set(id, now);
		for (const [oldestId, at] of sentTickets) {
			if (now - at < REMEMBERED_FOR && sentTickets.size <= MOST_REMEMBERED) break;
			sentTickets.delete(oldestId);
		}
		change({ sentTickets });
	}

	function noteServedElsewhere(ticket) {
		const { servedElsewhere } = store.getState();
		const dueAt = Date.parse(ticket.dueAt);
		if (dueAt >= (servedElsewhere.get(stationOf(ticket)) ?? Infinity)) return;
		change({ servedElsewhere: new Map(servedElsewhere).set(stationOf(ticket), dueAt) });
	}

	async function takeOverFirstMemory() {
		const { sent = [], stationsElsewhere = [] } = (await firstSaved.load()) ?? {};
		noteSent(sent.map(({ ticketId }) => ticketId).filter(Boolean));
		const now = serverClock.now();
		change({ servedElsewhere: new Map(stationsElsewhere.map((station) => [station, now])) });
	}

	return {
		...store,
		wasSent,
		noteSent,

		learnFrom(orders, deviceId) {
			const tickets = orders.flatMap((order) => order.tickets);
			const printed = tickets.filter(({ state }) => state === "printed");
			const claimedElsewhere = tickets.filter((ticket) => wasClaimedElsewhere(ticket, deviceId));
			noteSent([...printed, ...claimedElsewhere].map(({ id }) => id));
			// A slip that names its printer can be printed by a tablet that serves no station.
			claimedElsewhere.filter((ticket) => !ticket.printer).forEach(noteServedElsewhere);
		},

		async restore() {
			const memory = await saved.load();
			if (!memory) return takeOverFirstMemory();
			store.setState({
				sentTickets: new Map(memory.sentTickets),
				servedElsewhere: new Map(memory.servedElsewhere),
			});
		},
	};
}
