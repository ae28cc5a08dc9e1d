import { MINUTE } from "@passbell/domain/time.js";
import { DEMO_LOGINS } from "../demo/restaurants.js";
import { findFaultyControls } from "../screenshots/controls.js";
import { createStage } from "../screenshots/stage.js";
import { eventually } from "../testing/apiChecks.js";
import { fillEveryLane } from "../testing/fullBoard.js";
import { NOW } from "../testing/ruleFixtures.js";
import { startDemo } from "./demo.js";

// With a cold cache, building the preview takes a while.
const START_TIMEOUT = 5 * MINUTE;
jest.setTimeout(2 * MINUTE);

const problems = [];
let demo;

beforeAll(async () => {
	demo = await startDemo({ at: NOW, onProblem: (problem) => problems.push(problem) });
}, START_TIMEOUT);

afterEach(async () => {
	await demo.closePages();
	expect(problems.splice(0)).toEqual([]);
});

afterAll(() => demo?.stop());

const tap = (page, name) => page.getByRole("button", { name, exact: true }).click();
const region = (page, name) => page.getByRole("region", { name, exact: true });

function expectText(locator, text) {
	return eventually(async () => expect(await locator.innerText()).toContain(text));
}

async function orderFrom(shop) {
	await tap(shop, "Place order");
	const message = await shop.getByText("Placed order #").innerText();
	return message.split("#")[1];
}

async function storedStatus(number) {
	const sql = "SELECT status FROM orders WHERE tenant_id = $1 AND number = $2";
	const [{ status }] = await demo.server.ask("query", sql, [demo.restaurant.id, number]);
	return status;
}

test("a fresh install reaches the live board through Setup and Sign in", async () => {
	const tablet = await demo.openTablet();

	await tablet.getByRole("textbox", { name: "API URL" }).fill(demo.server.apiUrl);
	await tap(tablet, "Continue");
	await tablet.getByRole("textbox", { name: "Email" }).fill(DEMO_LOGINS.staff.email);
	await tablet.getByRole("textbox", { name: "Password" }).fill(DEMO_LOGINS.staff.password);
	await tap(tablet, "Sign in");
	const number = await orderFrom(await demo.openPlatformPage());

	await expectText(region(tablet, "New lane"), `#${number}`);
});

test("the storefront and PostgreSQL follow an order from Accept to Complete", async () => {
	const tablet = await demo.openTablet({ role: "staff" });
	const shop = await demo.openPlatformPage();
	const number = await orderFrom(shop);

	for (const [action, shown, stored] of [
		["Accept", "Accepted", "accepted"],
		["Start preparing", "Preparing", "preparing"],
		["Mark ready", "Ready", "ready"],
		["Send out", "Out for delivery", "out_for_delivery"],
		["Complete", "Completed", "completed"],
	]) {
		await tap(tablet, `${action} order ${number}`);

		await expectText(region(shop, "Your last order"), shown);
		expect(await storedStatus(number)).toBe(stored);
	}
});

test("an accepted order's ticket comes out of the virtual printer", async () => {
	const tablet = await demo.openTablet({ role: "staff" });
	const shop = await demo.openPlatformPage();
	const number = await orderFrom(shop);

	await tap(tablet, `Accept order ${number}`);

	await expectText(shop.frameLocator("iframe").locator("body"), `#${number}`);
});

test("a reload keeps the login", async () => {
	const tablet = await demo.openTablet({ role: "staff" });

	await tablet.reload();
	const { number } = await demo.restaurant.placeOrder();

	await expectText(region(tablet, "New lane"), `#${number}`);
});

test("the stand-in page follows an order without counting as a tablet", async () => {
	await demo.server.ask("query", "UPDATE tenants SET watched_at = NULL");
	const shop = await demo.openPlatformPage();

	const number = await orderFrom(shop);
	await expectText(region(shop, "Your last order"), `#${number}`);
	await expectText(region(shop, "Orders"), `#${number}`);

	const watched = "SELECT name FROM tenants WHERE watched_at IS NOT NULL";
	expect(await demo.server.ask("query", watched)).toEqual([]);
});

test("markup in a customer's name stays text on the stand-in page", async () => {
	const shop = await demo.openPlatformPage();

	await demo.restaurant.placeOrder({ customerName: "<b>Bo</b> &amp; co" });

	await expectText(region(shop, "Orders"), "<b>Bo</b> &amp; co");
});

describe("an order that rings out of sight", () => {
	const ringing = (page, { number }) =>
		page.getByRole("button", { name: new RegExp(`^Show new order ${number}\\b`) });

	async function expectAcceptInView(page, { number }) {
		const accept = page.getByRole("button", { name: `Accept order ${number}` });
		await eventually(async () => {
			const { x, y, height } = await accept.boundingBox();
			expect(x).toBeGreaterThanOrEqual(0);
			expect(y + height).toBeLessThanOrEqual(page.viewportSize().height);
		});
	}

	test("below the fold, it is named without moving a card, and one tap shows it", async () => {
		const tablet = await demo.openTablet({ role: "staff", width: 960, height: 600 });
		await ringing(tablet, await demo.restaurant.placeOrder()).waitFor();
		const firstAccept = tablet.getByRole("button", { name: "Accept order" }).first();
		const place = await firstAccept.boundingBox();

		const order = await demo.restaurant.placeOrder();
		await ringing(tablet, order).waitFor();
		expect(await firstAccept.boundingBox()).toEqual(place);

		await ringing(tablet, order).click();
		await expectAcceptInView(tablet, order);
	});

	test("in portrait, scrolled past the New lane, one tap shows it", async () => {
		// So tall that no card is below the fold.
		const tablet = await demo.openTablet({ role: "staff", width: 800, height: 3000 });
		await region(tablet, "Out/Collected lane").scrollIntoViewIfNeeded();
		const order = await demo.restaurant.placeOrder();

		await ringing(tablet, order).click();

		await expectAcceptInView(tablet, order);
	});
});

test("at 600×960 with the largest text, the top bar has the restaurant's whole name", async () => {
	const look = { width: 600, height: 960, textSize: "largest" };
	const tablet = await demo.openTablet({ role: "operator", ...look });
	await tap(tablet, demo.restaurant.name);

	const name = tablet
		.getByRole("button", { name: "Switch restaurant" })
		.getByText(demo.restaurant.name);

	const hiddenPart = (text) => [
		text.scrollWidth - text.clientWidth,
		text.scrollHeight - text.clientHeight,
	];
	expect(await name.evaluate(hiddenPart)).toEqual([0, 0]);
});

test("at 960×600 with the largest text and an order ringing, a long name keeps its chevron", async () => {
	const restaurant = await demo.server.addRestaurant({ name: "The Old Bakehouse Kitchen" });
	const stage = createStage(demo, { width: 960, height: 600, textSize: "largest" });
	await stage.signIn(await demo.server.addOperator([restaurant]));
	await stage.openTabs("Settings");
	await Promise.all([restaurant.placeOrder(), restaurant.placeOrder()]);
	await stage.see("New #2 +1");

	const title = stage.page().getByRole("button", { name: "Switch restaurant" }).locator("> div");

	expect(await title.evaluate((row) => row.scrollWidth - row.clientWidth)).toBe(0);
});

describe("a full board at 960×600", () => {
	async function openFullBoard() {
		const restaurant = await demo.server.addRestaurant();
		await fillEveryLane(restaurant);
		const stage = createStage(demo, { width: 960, height: 600 });
		await stage.signIn(restaurant.logins.admin);
		await stage.see("Out/Collected");
		return { ...stage, tablet: stage.page(), restaurant };
	}

	test("shows three whole cards in each lane, each with its chips", async () => {
		const { tablet } = await openFullBoard();

		const cards = await tablet.getByRole("article").all();
		const boxes = await Promise.all(cards.map((card) => card.boundingBox()));

		const whole = boxes.filter(({ x, y, width, height }) => x + width <= 960 && y + height <= 600);
		expect(whole).toHaveLength(15);
	});

	test("has no target under 48 dp", async () => {
		const { tablet } = await openFullBoard();

		expect(await tablet.evaluate(findFaultyControls)).toEqual([]);
	});

	test("draws a word on every button and tab", async () => {
		const { tablet } = await openFullBoard();

		const labels = await tablet.getByRole("button").or(tablet.getByRole("tab")).allInnerTexts();

		expect(labels.filter((label) => !/[a-z]/.test(label))).toEqual([]);
	});

	test("shows the whole of a table's name", async () => {
		const { tablet } = await openFullBoard();

		const table = tablet.getByText("Terrace 12").first();

		expect(await table.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
	});

	test("moves no lane when Undo appears", async () => {
		const { tablet, ...stage } = await openFullBoard();
		const place = await region(tablet, "New lane").boundingBox();

		await stage.tap("Mark ready order");
		await stage.see("Undo #");

		expect(await region(tablet, "New lane").boundingBox()).toEqual(place);
	});

	test("gives a second banner no height of its own", async () => {
		const { tablet, restaurant, ...stage } = await openFullBoard();
		await restaurant.webAdmin.put("/opening-hours", { days: [] });
		await stage.see("Closed on every day");
		const place = await region(tablet, "New lane").boundingBox();

		await stage.openTabs("Settings", "Alerts");
		await stage.tap("Sound", "switch");
		await stage.openTabs("Orders");
		await stage.see("Sound is off");

		expect(await region(tablet, "New lane").boundingBox()).toEqual(place);
	});
});
