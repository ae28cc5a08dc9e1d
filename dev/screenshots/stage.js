/** What a scene can do: open one tablet in this look, and work it as staff would. */
export function createStage(demo, look) {
	let page;

	const tap = (name, role = "button") => page.getByRole(role, { name }).first().click();
	const fill = (name, text) => page.getByRole("textbox", { name }).first().fill(text);
	const see = (text) => page.getByText(text).first().waitFor();

	async function openTabs(...names) {
		for (const name of names) await tap(name, "tab");
	}

	/** With no role, a fresh install. */
	async function openAs(role) {
		page = await demo.openTablet({ role, ...look });
	}

	/** The demo restaurant's tablet, as its admin, on these tabs. */
	async function open(...tabs) {
		await openAs("admin");
		await see("Out/Collected");
		await openTabs(...tabs);
	}

	async function openSignIn() {
		await openAs();
		await fill("API URL", demo.server.apiUrl);
		await tap("Continue");
	}

	async function signIn(login) {
		await openSignIn();
		await enterLogin(login);
	}

	async function enterLogin({ email, password }) {
		await fill("Email", email);
		await fill("Password", password);
		await tap("Sign in");
	}

	/** A restaurant with a long name and nothing in it yet. */
	async function openEmpty(...tabs) {
		const name = "The Old Bakehouse Kitchen & Wine Rooms";
		const { logins } = await demo.server.addRestaurant({ name });
		await signIn(logins.admin);
		await see("No orders yet today");
		await openTabs(...tabs);
	}

	/** Only a narrow board has the Filter button at every text size. */
	async function openFilter() {
		await open();
		await page.setViewportSize({ width: 960, height: 600 });
		await tap("Filter");
	}

	async function openFiltered(type) {
		await openFilter();
		await tap(type, "radio");
	}

	async function lock() {
		await openTabs("Settings", "Biometric unlock");
		await tap("Unlock with", "switch");
		await tap("Right finger");
		await page.keyboard.press("Alt+H");
		await tap("Open Passbell");
		await tap("Wrong finger");
	}

	async function goOffline() {
		await page.context().setOffline(true);
		await see("Offline — showing");
	}

	return {
		demo,
		page: () => page,
		tap,
		fill,
		see,
		open,
		openAs,
		openEmpty,
		openFilter,
		openFiltered,
		openSignIn,
		openTabs,
		signIn,
		enterLogin,
		lock,
		goOffline,
	};
}
