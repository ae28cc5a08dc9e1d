import { CALLS } from "@passbell/domain/api/calls.js";
import { DAY } from "@passbell/domain/time.js";
import * as v from "valibot";
import { createSavedValue } from "../../services/storage/savedValue.js";
import { createSharedSave } from "../../services/storage/sharedSave.js";

// Well within the time for which the server remembers a write's id.
const SAVED_FOR = 7 * DAY;

/** For the calls whose usual name includes a customer's. */
const NAMES_WITHOUT_CUSTOMER = {
	payDraft: "Mark a draft paid",
	voidDraft: "Void a draft",
	addReservation: "Add a reservation",
	changeReservation: "Change a reservation",
	undoReservationMove: "Undo a reservation’s last move",
};

const writeShape = v.object({
	...v.entriesFromList(["id", "name", "subjectId", "tenantId", "tenantName"], v.string()),
	call: v.picklist(Object.keys(CALLS)),
	body: v.looseObject({}),
	sets: v.array(v.string()),
	sentAt: v.number(),
	state: v.picklist(["sending", "unknown", "notDone"]),
	refusal: v.nullable(v.object({ code: v.string(), message: v.string() })),
	lacksDetails: v.optional(v.boolean()),
});

/** The Writes of writesStore.js in the tablet's storage. Neither function rejects. */
export function createSavedWrites({ device, getWrites, isSignedIn }) {
	const { clock, log } = device;
	const saved = createSavedValue(device, "writes", v.array(writeShape));
	const save = createSharedSave(saved, () => {
		const open = getWrites().filter(({ state }) => state !== "done");
		return isSignedIn() ? open : open.map(withoutDetails);
	});

	// Orders must arrive and be answered, whatever can't be read or saved.
	return {
		save: () => save().catch((error) => log.warn("Writes not saved", error)),

		async load() {
			const writes = await saved.load().catch((error) => log.warn("Writes not read", error));
			return (writes ?? []).filter(({ sentAt }) => clock.now() - sentAt < SAVED_FOR);
		},
	};
}

/** A signed-out tablet stores nothing of a customer. What is left can still be given its outcome. */
function withoutDetails(write) {
	const { version, status, method } = write.body;
	return {
		...write,
		name: NAMES_WITHOUT_CUSTOMER[write.call] ?? write.name,
		body: { version, status, method },
		lacksDetails: true,
	};
}
