import { SECOND } from "@passbell/domain/time.js";
import { screen } from "@testing-library/react-native";
import { ticketsOn } from "../../dev/printer/paper.js";
import { dataOf } from "../../dev/testing/apiChecks.js";
import { fill, openApp, openSettings, openTab, showApp, tap } from "../../dev/testing/testApp.jsx";
import { aKitchen, anAcceptedOrder } from "../../dev/testing/testPrinting.js";

test("a header that an admin saves is on the receipt that Reprint prints", async () => {
	const rig = await aKitchen([]);
	await anAcceptedOrder(rig.restaurant);
	showApp(rig);
	await openSettings("Receipt");
	await fill("Header", "VAT GB 123");
	await tap("Save receipt");

	await openTab("Orders");
	await tap("#1");
	await tap("Reprint");
	await tap("Receipt", "radio");
	await tap("Print on kitchen");
	await rig.clock.advance(SECOND);

	expect(ticketsOn(rig.kitchen)[0].text).toContain("VAT GB 123\nRECEIPT");
});

test("a footer that is changed elsewhere neither erases a typed header nor is undone by it", async () => {
	const { webAdmin } = (await openApp()).restaurant;
	await openSettings("Receipt");
	await fill("Header", "4 High Street");

	await webAdmin.put("/receipt", { footer: "Thank you" });
	await screen.findByDisplayValue("Thank you");
	await tap("Save receipt");

	expect(await dataOf(webAdmin.get("/receipt"))).toEqual({
		header: "4 High Street",
		footer: "Thank you",
	});
});
