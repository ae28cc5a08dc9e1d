import { screen } from "@testing-library/react-native";
import { resizeScreen } from "../../dev/testing/screenSize.js";
import { lane, openApp, tap } from "../../dev/testing/testApp.jsx";

beforeEach(() => resizeScreen({ width: 960, height: 600 }));

test("a filter is two taps away, and its button then names it", async () => {
	await openApp({ orders: [{ type: "delivery" }, { type: "pickup" }] });

	await tap("Filter");
	await tap("Pickup", "radio");

	expect(await screen.findByRole("button", { name: "Filter · Pickup" })).toBeVisible();
	expect(lane("New").queryByText("#1")).toBeNull();
});
