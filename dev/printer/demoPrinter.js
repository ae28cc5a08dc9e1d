import { newPrinter } from "@passbell/domain/printing/printers.js";

/**
 * Does in the preview what an admin would do in Settings: adds the virtual network printer and maps
 * it to the printer ID "kitchen". Once for each restaurant, so that later changes last.
 */
export function setUpDemoPrinter(tablet) {
	tablet.current.subscribe(({ workspace }) => {
		const key = `demoPrinter/${workspace?.tenantId}`;
		if (!workspace || localStorage.getItem(key)) return;
		localStorage.setItem(key, "set up");
		addKitchenPrinter(workspace).catch(console.error);
	});
}

async function addKitchenPrinter({ started, watch, printing: { setup } }) {
	const [{ name, host, port }] = await (await fetch("/printers/all")).json();
	await started;
	// A mapping starts at the server's time, which only a poll tells the tablet.
	await watch.check();
	const known = setup.getState().printers.find((printer) => printer.port === port);
	const id = known?.id ?? (await setup.savePrinter(newPrinter({ name, host, port })));
	await setup.map("kitchen", [id]);
}
