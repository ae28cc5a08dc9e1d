import { MINUTE } from "@passbell/domain/time.js";
import { chooseRestaurant, operatorsTablet } from "../../dev/testing/operators.js";
import { aVenue, settle } from "../../dev/testing/testTablet.js";
import { HEALTH_INTERVAL } from "./tenantList.js";

async function onThePicker() {
	const venue = await aVenue();
	const other = await venue.server.addRestaurant({ name: "Zia’s Kitchen" });
	const rig = await operatorsTablet(venue, other);
	const { tenantList } = rig.tablet.session;
	const leavePicker = tenantList.keepCurrent();
	await settle();
	rig.network.requests.length = 0;
	return Object.assign(rig, { other, tenantList, leavePicker });
}

const namesIn = ({ tenantList }) => tenantList.read().tenants.map(({ name }) => name);
const urlsAsked = ({ network }) => network.requests.map(({ url }) => url);

test("while the restaurants stay the same, only their health is fetched", async () => {
	const rig = await onThePicker();

	await rig.pass(2 * HEALTH_INTERVAL);

	expect(urlsAsked(rig)).toEqual(["/tenant-health", "/tenant-health"]);
});

test("a slow link never carries two reports at once", async () => {
	const rig = await onThePicker();
	rig.network.holdNextReply(() => true);

	await rig.pass(2 * HEALTH_INTERVAL);

	expect(urlsAsked(rig)).toEqual(["/tenant-health"]);
});

test("nothing is fetched once the picker has gone", async () => {
	const rig = await onThePicker();

	rig.leavePicker();
	await rig.pass(MINUTE);

	expect(urlsAsked(rig)).toEqual([]);
});

test("a report that comes after the picker has gone is not kept for its next showing", async () => {
	const rig = await onThePicker();
	const reply = rig.network.holdNextReply(() => true);
	await rig.pass(HEALTH_INTERVAL);

	rig.leavePicker();
	reply.release();
	await settle();

	expect(rig.tenantList.read().report).toBeUndefined();
});

test("a restaurant that is taken away leaves the list", async () => {
	const rig = await onThePicker();

	await rig.server.ask("revokeTenants", { ...rig.login, tenantIds: [rig.other.id] });
	await rig.pass(HEALTH_INTERVAL);

	expect(namesIn(rig)).toEqual([rig.restaurant.name]);
});

test("a restaurant that is renamed is listed by its new name", async () => {
	const rig = await onThePicker();

	await rig.server.ask("editTenant", rig.other.id, { name: "Zio’s Kitchen" });
	await rig.pass(HEALTH_INTERVAL);

	expect(namesIn(rig)).toContain("Zio’s Kitchen");
});

test("an admin who becomes an operator while choosing only looks", async () => {
	const rig = await onThePicker();
	await rig.server.ask("setRole", { ...rig.login, role: "admin" });
	await rig.tablet.session.signIn(rig.login);
	await rig.server.ask("setRole", { ...rig.login, role: "operator" });
	await rig.pass(HEALTH_INTERVAL);

	await chooseRestaurant(rig, rig.other);

	expect(rig.workspace.isWatching).toBe(false);
});
