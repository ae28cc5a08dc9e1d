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

export const TICKET_SCENES = {
	async "ticket-printer-deleted"({ open, tap, see }) {
		await open("Settings", "Printers");
		for (const button of ["Edit Kitchen", "Delete", "Delete printer"]) await tap(button);
		await see("was deleted");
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
