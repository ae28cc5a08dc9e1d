import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { BURGER, changeElsewhere, changeOnline, COLA } from "../../dev/testing/changes.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";
import { moveElsewhere } from "../../dev/testing/webAdmin.js";
import { noticesOn } from "../../dev/testing/writes.js";
import { POLL_INTERVAL } from "../../services/orderWatch.js";

async function anAcceptedOrder() {
	const rig = await signedInTablet();
	const order = await moveElsewhere(
		rig.restaurant,
		await rig.placeOrder({ items: [BURGER] }),
		"accepted",
	);

	async function customerChanges(change) {
		await changeOnline(rig.restaurant, order, change);
		await rig.pass(SECOND);
	}

	return Object.assign(rig, { order, customerChanges });
}

async function tapGotIt(rig, notice = noticesOn(rig)[0]) {
	rig.workspace.unseenChanges.acknowledge(notice);
	await rig.pass(POLL_INTERVAL);
}

test("a storefront's change is a notice that says what changed", async () => {
	const rig = await anAcceptedOrder();

	await rig.customerChanges({ items: [BURGER, COLA], allergyNote: "Nuts" });

	expect(noticesOn(rig)).toMatchObject([
		{
			title: "Order #1 was changed",
			detail: "Allergy: Nuts · Added 1 × Cola · Total £22.50 (was £18.00)",
			chip: "Allergy",
		},
	]);
});

test("it sounds until it is seen", async () => {
	const rig = await anAcceptedOrder();
	const warnings = () => rig.device.speaker.played.filter((sound) => sound === "warning");
	await rig.customerChanges({ note: "Knock" });
	await rig.pass(30 * SECOND);

	await tapGotIt(rig);
	await rig.pass(MINUTE);

	expect(warnings()).toHaveLength(2);
});

test("a change by staff is no notice", async () => {
	const rig = await anAcceptedOrder();

	await changeElsewhere(rig.restaurant, rig.order, { note: "Knock" });
	await rig.pass(SECOND);

	expect(noticesOn(rig)).toEqual([]);
});

test("a tablet that signs in later is told too, and its Got it clears the other", async () => {
	const rig = await anAcceptedOrder();
	await rig.customerChanges({ note: "Knock" });

	await tapGotIt(await signedInTablet(rig));

	expect(noticesOn(rig)).toEqual([]);
});

test("Got it doesn't clear a change that came after what staff read", async () => {
	const rig = await anAcceptedOrder();
	await rig.customerChanges({ note: "Knock" });
	const [read] = noticesOn(rig);
	await rig.customerChanges({ allergyNote: "Nuts" });

	await tapGotIt(rig, read);

	expect(noticesOn(rig)).toMatchObject([{ detail: "Allergy: Nuts" }]);
});

test("Got it works offline, and the others hear of it afterwards", async () => {
	const rig = await anAcceptedOrder();
	const other = await signedInTablet(rig);
	await rig.customerChanges({ note: "Knock" });
	rig.network.cut();

	await tapGotIt(rig);
	expect(noticesOn(rig)).toEqual([]);

	rig.network.restore();
	await rig.pass(POLL_INTERVAL);
	expect(noticesOn(other)).toEqual([]);
});
