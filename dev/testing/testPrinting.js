import * as net from "node:net";
import { newPrinter } from "@passbell/domain/printing/printers.js";
import { SECOND } from "@passbell/domain/time.js";
import { createTcpTransport } from "../../services/printing/tcpTransport.js";
import { startVirtualPrinter } from "../printer/virtualPrinter.js";
import { createPrintingFakes } from "./printingFakes.js";
import { aPrintRule } from "./requests.js";
import { aVenue, settle, signedInTablet } from "./testTablet.js";
import { moveElsewhere } from "./webAdmin.js";

export const ALL_RETRIES = (5 + 15 + 45) * SECOND;

/** Device parts that print over real sockets. */
export const REAL_TCP = { printerTransports: { tcp: createTcpTransport(net) } };

const virtualPrinters = [];

afterEach(() => Promise.all(virtualPrinters.splice(0).map((printer) => printer.close())));

export async function aVirtualPrinter(conditions = {}) {
	const printer = await startVirtualPrinter();
	virtualPrinters.push(printer);
	printer.setState(conditions);
	return printer;
}

/** @param rules overrides for `aPrintRule`, whose station is "kitchen" */
export function setRules({ webAdmin }, rules = [{}]) {
	return webAdmin.put("/auto-print-rules", { rules: rules.map((rule) => aPrintRule(rule)) });
}

/** Adds a printer as Settings would, maps it to `station`, and returns it. */
export async function addPrinter(rig, { station, host, port = 9100, name = host, ...details }) {
	const { setup } = rig.workspace.printing;
	const id = await setup.savePrinter(newPrinter({ name, host, port, ...details }));
	if (station) await setup.map(station, [id]);
	return setup.findPrinter(id);
}

/** Adds a printer to `aKitchen`, and makes it and the kitchen's each other's backup. */
export async function addBackup(rig, host) {
	const { setup } = rig.workspace.printing;
	const backup = await addPrinter(rig, { host, backupId: rig.kitchenId });
	await setup.savePrinter({ ...setup.findPrinter(rig.kitchenId), backupId: backup.id });
	return backup;
}

/** A restaurant on the fake API with print rules, and fake printers that all its tablets reach. */
export async function aPrintingVenue(rules) {
	const venue = await aVenue();
	await setRules(venue.restaurant, rules);
	const fakes = createPrintingFakes(venue.clock);
	return { ...venue, fakes, printerAt: fakes.printerAt, kitchen: fakes.printerAt("kitchen") };
}

/** A rig whose station "kitchen" prints on the venue's `kitchen`, which it saved as `kitchenId`. */
export async function aKitchen(rules) {
	return aKitchenTablet(await aPrintingVenue(rules));
}

/** The same, in a venue that exists. */
export async function aKitchenTablet(venue) {
	const rig = await signedInTablet(venue, { parts: venue.fakes });
	const { id } = await addPrinter(rig, { host: "kitchen", station: "kitchen" });
	return Object.assign(rig, { kitchenId: id });
}

/** Places an order, accepts it in the web admin, and lets the tablets react. */
export async function anAcceptedOrder(restaurant, request) {
	const order = await moveElsewhere(restaurant, await restaurant.placeOrder(request), "accepted");
	await settle();
	return order;
}

export async function ticketStatesOf({ webAdmin }, { id }) {
	const { data } = await webAdmin.get(`/orders/${id}`);
	return data.tickets.map((ticket) => ticket.state);
}

/** What Reprint in the notice strip would list. */
export function troublesOn({ workspace }) {
	return workspace.printing.troubles.getState().troubles;
}
