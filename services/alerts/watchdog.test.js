import { HOUR, MINUTE, SECOND } from "@passbell/domain/time.js";
import { alertingTablet } from "../../dev/testing/alertingTablet.js";

const WARNING = "This tablet is not getting orders";

test("a tablet whose polls are answered never warns", async () => {
	const { pass, notifications } = await alertingTablet();

	await pass(5 * MINUTE);

	expect(notifications.sounded).toEqual([]);
});

test("two minutes of failed polls are silent", async () => {
	const { pass, rig, notifications } = await alertingTablet();

	rig.network.cut();
	await pass(2 * MINUTE);

	expect(notifications.sounded).toEqual([]);
});

test("three minutes without the server bring a warning", async () => {
	const { pass, rig, notifications } = await alertingTablet();

	rig.network.cut();
	await pass(3 * MINUTE);

	expect(notifications.sounded).toEqual([WARNING]);
});

test("the warning goes when the server answers again", async () => {
	const { pass, rig, notifications } = await alertingTablet();
	rig.network.cut();
	await pass(3 * MINUTE);

	rig.network.restore();
	await pass(5 * SECOND);

	expect(notifications.titles()).toEqual([]);
});

test("after a crash the warning repeats", async () => {
	const { pass, rig, notifications } = await alertingTablet();

	rig.switchOff();
	await pass(6 * MINUTE);

	expect(notifications.sounded).toEqual([WARNING, WARNING]);
});

test("setting the tablet's clock back raises no false warning", async () => {
	const { pass, rig, notifications } = await alertingTablet();

	rig.clock.set(rig.clock.now() - HOUR);
	await pass(4 * MINUTE);

	expect(notifications.sounded).toEqual([]);
});
