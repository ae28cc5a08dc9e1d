// Each screen and dialog on an ordinary evening. None changes the demo restaurant.

/** A scene that opens these tabs, then taps these buttons. */
const visit =
	(tabs, ...buttons) =>
	async ({ open, tap }) => {
		await open(...tabs);
		for (const button of buttons) await tap(button);
	};

const PRINTERS = ["Settings", "Printers"];
const HOURS = ["Settings", "Opening hours"];

export const EVERYDAY_SCENES = {
	setup: ({ openAs }) => openAs(),
	"sign-in": ({ openSignIn }) => openSignIn(),

	board: visit([]),
	"board-as-staff": ({ openAs }) => openAs("staff"),
	"board-dishes": visit([], "Dishes"),
	"order-new": visit([], "Allergy"),
	"order-reject": visit([], "Allergy", "Reject"),
	"order-late": visit([], "min late"),
	"order-cancel": visit([], "min late", "More", "Cancel order"),
	"order-reprint": visit([], "min late", "Reprint"),
	"order-mark-paid": visit([], "Collect £", "Mark paid"),
	pause: visit([], "Pause"),
	busy: visit([], "Busy"),

	drafts: visit(["Awaiting Payment"]),
	draft: visit(["Awaiting Payment"], "Dine-in"),
	"draft-void": visit(["Awaiting Payment"], "Dine-in", "Void"),
	reservations: visit(["Reservations"]),
	reservation: visit(["Reservations"], "More for"),
	"reservations-day": visit(["Reservations"], "Choose a day"),
	"reservations-search": visit(["Reservations"], "Search reservations"),
	"reservations-add-booking": visit(["Reservations"], "Add booking"),
	"reservations-add-walk-in": visit(["Reservations"], "Add walk-in"),

	"sales-today": visit(["Sales", "Today"]),
	"sales-7-days": visit(["Sales", "7 days"]),
	"sales-30-days": visit(["Sales", "30 days"]),
	zones: visit(["Zones"]),

	"settings-account": visit(["Settings"]),
	"settings-sign-out": visit(["Settings"], "Sign out"),
	"settings-alerts": visit(["Settings", "Alerts"]),
	"settings-biometric": visit(["Settings", "Biometric unlock"]),
	"settings-appearance": visit(["Settings", "Appearance"]),
	"settings-api-url": visit(["Settings", "API URL"]),
	async "settings-api-url-change"({ open, fill, tap, see, demo }) {
		await open("Settings", "API URL");
		await fill("API URL", demo.server.apiUrl.replace("127.0.0.1", "localhost"));
		await tap("Save address");
		await see("Change the API URL?");
	},
	"settings-workflow": visit(["Settings", "Workflow"]),
	"settings-hours": visit(HOURS),
	"settings-hours-copy": visit(HOURS, "Copy Monday"),
	async "settings-hours-discard"({ open, fill, tap }) {
		await open(...HOURS);
		await fill("Monday opens", "09:00");
		await tap("Discard");
	},
	printers: visit(PRINTERS),
	"printers-add-network": visit(PRINTERS, "Add network printer"),
	"printers-add-bluetooth": visit(PRINTERS, "Add Bluetooth printer"),
	async "printers-test-print"({ open, tap, see }) {
		await open(...PRINTERS);
		await tap("Test print on Kitchen");
		await see("Did it come out?");
	},
	"printers-edit": visit(PRINTERS, "Edit Kitchen"),
	"printers-delete": visit(PRINTERS, "Edit Kitchen", "Delete"),
	"printers-mapping": visit(PRINTERS, "Choose printer"),
};
