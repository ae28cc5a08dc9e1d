import { act, screen } from "@testing-library/react-native";
import { StatusBar } from "react-native";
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

describe("the system's bars", () => {
	const hiddenBars = ({ tablet }) => ({
		status: screen.UNSAFE_getByType(StatusBar).props.hidden,
		navigation: tablet.device.navigationBar.isHidden,
	});

	test("leave the board the whole screen", async () => {
		expect(hiddenBars(await openApp())).toEqual({ status: true, navigation: true });
	});

	test("come back in portrait", async () => {
		const rig = await openApp();

		act(() => resizeScreen({ width: 600, height: 960 }));

		expect(hiddenBars(rig)).toEqual({ status: false, navigation: false });
	});
});
