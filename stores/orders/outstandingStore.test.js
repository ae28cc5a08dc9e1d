import { DAY, SECOND } from "@passbell/domain/time.js";
import { walk } from "../../dev/testing/apiChecks.js";
import { aVenue, signedInTablet } from "../../dev/testing/testTablet.js";
import { attempt, comeBackOnline, firstNotice, tryAgain } from "../../dev/testing/writes.js";

let rig;

const listed = ({ workspace } = rig) => workspace.outstanding.read().orders;

function refundAsTheLinkDrops() {
	rig.network.dropNextWrite();
	rig.network.cut();
	return attempt(rig.workspace.orderActions.markRefunded(listed()[0], "cash"));
}

describe("last week's refund, whose order the board no longer holds,", () => {
	beforeEach(async () => {
		const venue = await aVenue();
		await walk(venue.restaurant.webAdmin, await venue.restaurant.placeOrder(), "rejected");
		await venue.clock.advance(7 * DAY);
		rig = await signedInTablet(venue);
		await rig.pass(2 * SECOND);
	});

	test("is still listed after a restart offline", async () => {
		const offline = await rig.restart(({ network }) => network.cut());

		expect(listed(offline)).toMatchObject([{ number: "1", amountDue: -1900 }]);
	});

	test("can be tried again when its write is lost", async () => {
		await refundAsTheLinkDrops();
		await comeBackOnline(rig);

		await tryAgain(rig);
		await rig.pass(SECOND);

		expect(listed()).toEqual([]);
	});

	test("is not offered again if the storefront made it meanwhile", async () => {
		const [{ id, version }] = listed();
		await refundAsTheLinkDrops();
		await rig.restaurant.storefront.post(`/storefront/orders/${id}/mark-refunded`, { version });

		await comeBackOnline(rig);

		expect(firstNotice(rig)).toMatchObject({
			canRetry: false,
			detail: "Already refunded. Don’t give the money back twice.",
		});
	});
});
