// Test logins and keys. They go only into passbell_dev and throw-away databases.
import { BISTRO_MENU, DINER_MENU, GRILL_MENU, RAMEN_MENU } from "./menus.js";

const password = "passbell";

export const DEMO_LOGINS = {
	staff: { email: "staff@example.test", password },
	admin: { email: "admin@example.test", password },
	operator: { email: "operator@example.test", password },
};

const zone = (name, fee, minOrder, active = true) => ({ name, fee, minOrder, active });

/** Staff and the admin work at the first one. The operator has them all. */
export const DEMO_RESTAURANTS = [
	{
		name: "Fig & Ember",
		timezone: "Europe/London",
		currency: "GBP",
		locale: "en-GB",
		storefrontKey: "demo-fig-and-ember",
		ordersADay: 44,
		menu: GRILL_MENU,
		tax: { kind: "included_tax", label: "VAT 20%", percent: 20 },
		tipsOneIn: 4,
		receipt: {
			header: "58 Hackney Road, London E2\nVAT GB 000 0000 00",
			footer: "Thank you, and see you soon",
		},
		phonePrefix: "07700 9001",
		streets: ["Columbia Road", "Mare Street", "Cheshire Street", "Wilton Way", "Roman Road"],
		zones: [
			zone("Bethnal Green", 199, 1200),
			zone("Shoreditch", 250, 1500),
			zone("Hackney Central", 350, 2000),
			zone("Bow and Mile End", 399, 2500),
			zone("Canary Wharf", 550, 3500, false),
		],
	},
	{
		name: "Crêperie Hélène",
		timezone: "Europe/Paris",
		currency: "EUR",
		locale: "fr-FR",
		storefrontKey: "demo-creperie-helene",
		ordersADay: 16,
		menu: BISTRO_MENU,
		tax: { kind: "included_tax", label: "TVA 10 %", percent: 10 },
		tipsOneIn: 8,
		receipt: { header: "12 rue de Lappe, 75011 Paris", footer: "Merci, et à bientôt" },
		phonePrefix: "06 39 98 10 ",
		streets: ["rue Oberkampf", "rue de la Roquette", "avenue de la République"],
		zones: [zone("Bastille", 250, 1500), zone("Ménilmontant", 390, 2000)],
	},
	{
		name: "Hudson Counter",
		timezone: "America/New_York",
		currency: "USD",
		locale: "en-US",
		storefrontKey: "demo-hudson-counter",
		ordersADay: 20,
		menu: DINER_MENU,
		tax: { kind: "tax", label: "Sales tax", percent: 8.875 },
		tipsOneIn: 1,
		receipt: { header: "410 Hudson Street, New York", footer: "Thanks for stopping by" },
		phonePrefix: "(212) 555-01",
		streets: ["Bleecker Street", "West 14th Street", "Greenwich Avenue"],
		zones: [zone("West Village", 299, 1500), zone("Chelsea", 499, 2500)],
	},
	{
		name: "Kumo Ramen",
		timezone: "Asia/Tokyo",
		currency: "JPY",
		locale: "ja-JP",
		storefrontKey: "demo-kumo-ramen",
		ordersADay: 14,
		menu: RAMEN_MENU,
		tax: { kind: "included_tax", label: "消費税 8%", percent: 8 },
		tipsOneIn: Infinity,
		receipt: { header: "東京都渋谷区恵比寿西", footer: "ありがとうございました" },
		phonePrefix: "090-0000-01",
		streets: ["Ebisu-nishi", "Daikanyamachō", "Kamimeguro"],
		zones: [zone("Ebisu", 300, 1500), zone("Nakameguro", 450, 2000)],
	},
];

/** With these off, the board waits for whoever is trying it. */
export const PATIENT_WORKFLOW = { answerMinutes: null, pauseWhenUnwatched: false };

export const DEMO_TABLES = [2, 4, 2, 4, 6, 4, 2, 8].map((seats, index) => ({
	label: `T${index + 1}`,
	seats,
}));

export const DEMO_PRINT_RULES = [
	{
		remotePrinterId: "kitchen",
		trigger: "on_accept",
		orderTypes: ["delivery", "pickup", "dinein"],
		copies: 1,
	},
	{
		remotePrinterId: "packing",
		trigger: "on_new",
		orderTypes: ["delivery"],
		copies: 2,
		layout: "receipt",
	},
	{
		remotePrinterId: "bar",
		trigger: "on_accept",
		orderTypes: ["dinein"],
		copies: 1,
		categories: ["Drinks", "Desserts"],
	},
];
