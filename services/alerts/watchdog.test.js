import { HOUR, MINUTE, SECOND } from "@passbell/domain/time.js";
import { signedInTablet } from "../../dev/testing/testTablet.js";

const WARNING = "This tablet is not getting orders";

test("a tablet whose polls are answered never warns", async () => {
	const { pass, device } = await signedInTablet();

	await pass(5 * MINUTE);

	expect(device.notifications.sounded).toEqual([]);
});

test("two minutes of failed polls are silent", async () => {
	const { pass, network, device } = await signedInTablet();

	network.cut();
	await pass(2 * MINUTE);

	expect(device.notifications.sounded).toEqual([]);
});

test("three minutes without the server bring a warning", async () => {
	const { pass, network, device } = await signedInTablet();

	network.cut();
	await pass(3 * MINUTE);

	expect(device.notifications.sounded).toEqual([WARNING]);
});

test("the warning goes when the server answers again", async () => {
	const { pass, network, device } = await signedInTablet();
	network.cut();
	await pass(3 * MINUTE);

	network.restore();
	await pass(5 * SECOND);

	expect(device.notifications.titles()).toEqual([]);
});

test("after a crash the warning repeats", async () => {
	const { pass, switchOff, device } = await signedInTablet();

	switchOff();
	await pass(6 * MINUTE);

	expect(device.notifications.sounded).toEqual([WARNING, WARNING]);
});

test("setting the tablet's clock back raises no false warning", async () => {
	const { pass, clock, device } = await signedInTablet();

	clock.set(clock.now() - HOUR);
	await pass(4 * MINUTE);

	expect(device.notifications.sounded).toEqual([]);
});
