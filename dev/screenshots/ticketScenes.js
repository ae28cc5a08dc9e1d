// Tickets that don't print. These leave orders unprinted in the demo restaurant.

async function failToPrint({ demo, open, tap, see }) {
	await fetch(`${demo.url}/printers/0`, {
		method: "PATCH",
		headers: { "Content-Type": "application/json" },
		body: JSON.stringify({ isOutOfPaper: true }),
	});
	const { number } = await demo.restaurant.placeOrder();
	await open();
	await tap(`Accept order ${number}`);
	await see("not printed");
}

async function askToDelete({ open, tap }) {
	await open("Settings", "Printers");
	await tap("Edit Kitchen");
	await tap("Delete");
}

export const TICKET_SCENES = {
	"ticket-printer-delete": askToDelete,

	async "ticket-printer-deleted"(stage) {
		await askToDelete(stage);
		await stage.tap("Delete printer");
		await stage.see("was deleted");
	},

	async "ticket-not-printed"(stage) {
		await failToPrint(stage);
		await stage.tap("Reprint");
	},

	async "ticket-not-printed-locked"(stage) {
		await failToPrint(stage);
		await stage.lock();
	},
};
