import * as net from "node:net";
import { newPrinter } from "@passbell/domain/printing/printers.js";
import { troublesIn } from "@passbell/domain/printing/progress.js";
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

/** @param rules overrides for `aPrintRule`, whose printer ID is "kitchen" */
export function setRules({ webAdmin }, rules = [{}]) {
	return webAdmin.put("/auto-print-rules", { rules: rules.map((rule) => aPrintRule(rule)) });
}

/** Adds a printer as Settings would, maps it to the printer ID `station`, and returns it. */
export async function addPrinter(rig, { station, host, port = 9100, name = host, ...details }) {
	const { setup } = rig.workspace.printing;
	const id = await setup.savePrinter(newPrinter({ name, host, port, ...details }));
	if (station) await setup.map(station, [id]);
	return setup.findPrinter(id);
}

/** A restaurant on the fake API with print rules, and fake printers that all its tablets reach. */
export async function aPrintingVenue(rules) {
	const venue = await aVenue();
	await setRules(venue.restaurant, rules);
	const fakes = createPrintingFakes(venue.clock);
	return { ...venue, fakes, printerAt: fakes.printerAt, kitchen: fakes.printerAt("kitchen") };
}

/** A rig whose printer ID "kitchen" prints on the venue's `kitchen`, which it saved as `kitchenId`. */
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

/** What the board's banner would list. */
export function troublesOn({ workspace: { orders, printing, serverClock } }) {
	const tablet = { ...printing.setup.getState(), ...printing.jobs.getState() };
	return troublesIn(orders.getState().byId, tablet, serverClock.now());
}
