// One tablet and its staff, in a process that killableTablet.js steers by messages.
import net from "node:net";
import path from "node:path";
import { newPrinter } from "@passbell/domain/printing/printers.js";
import { clock } from "../../device/clock.js";
import { createTcpTransport } from "../../services/printing/tcpTransport.js";
import { shownStatus } from "../../stores/orders/ordersStore.js";
import { seededChance } from "../demo/seededChance.js";
import { startHeadlessTablet } from "../testing/headlessTablet.js";
import { networkTrusting } from "../testing/serverNetwork.js";
import { createTestHardware } from "../testing/testDevice.js";
import { openFileStorage } from "./fileStorage.js";
import { failedPrintouts, startStaff } from "./staff.js";

const { name, apiUrl, ca, login, printers, folder, seed, method } = JSON.parse(process.argv[2]);
const tell = (type, body) => process.send({ type, body });

// Never outlive the process that started this one.
process.on("disconnect", () => process.exit());

// Nagle's algorithm costs 40 ms a ticket, which matters only at this run's ten tickets a second.
const sockets = {
	createConnection: (options) => net.createConnection({ ...options, noDelay: true }),
};
const hardware = {
	...createTestHardware(clock),
	storage: openFileStorage(path.join(folder, name, "storage")),
	secrets: openFileStorage(path.join(folder, name, "secrets")),
	printerTransports: { tcp: createTcpTransport(sockets) },
	// Each call that meets a fault is a warning, and there are thousands.
	log: { warn() {}, error: console.error },
};
const { httpAdapter, openSocket } = networkTrusting(ca);
// A tablet unpacks replies on another thread. Node would need 30 turns of a busy event loop a page.
const UNPACKED = { "Accept-Encoding": "identity" };
const network = {
	openSocket,
	httpAdapter: (config) => httpAdapter({ ...config, headers: config.headers.concat(UNPACKED) }),
};
const { workspace } = await startHeadlessTablet({ apiUrl, network, login, hardware });
const { orders, printing, rewind, missedOrders } = workspace;

reportShownOrders();
reportMissedOrders();
if (printing.setup.getState().printers.length === 0) await setUpPrinters();
const sendStaffHome = startStaff({
	workspace,
	clock,
	chance: seededChance(`${seed} ${name}`),
	method,
	onPaid: (payment) => tell("paid", payment),
	onRemoved: (id) => tell("removed", id),
	onTap: (outcome) => tell("tapped", outcome),
});

const commands = { sendStaffHome, crashAfterNextTicket, describeBoard };
process.on("message", (command) => commands[command]());
tell("started");

function reportShownOrders() {
	const reported = new Set();
	orders.onReceived((received) => {
		const at = clock.now();
		for (const { id } of received) {
			if (!reported.has(id)) tell("shown", { id, at });
			reported.add(id);
		}
	});
}

function reportMissedOrders() {
	const reported = new Set();
	function report({ missed }) {
		for (const { id } of missed) {
			if (!reported.has(id)) tell("missed", id);
			reported.add(id);
		}
	}
	report(missedOrders.getState());
	missedOrders.subscribe(report);
}

async function setUpPrinters() {
	const [kitchen, packing] = printers;
	const backupId = await addPrinter(packing);
	await addPrinter({ ...kitchen, backupId });
}

async function addPrinter(details) {
	const id = await printing.setup.savePrinter(newPrinter(details));
	await printing.setup.map(details.name, [id]);
	const { abilities } = await printing.driver.testPrint(printing.setup.findPrinter(id));
	await printing.setup.amendPrinter(id, abilities);
	return id;
}

/** The worst moment: the paper is out, and neither the storage nor the server knows. */
function crashAfterNextTicket() {
	const isSent = (job) => job.state === "sent";
	printing.jobs.subscribe(({ jobs }, before) => {
		const hasJustPrinted = jobs.filter(isSent).length > before.jobs.filter(isSent).length;
		if (hasJustPrinted) process.kill(process.pid, "SIGKILL");
	});
}

function describeBoard() {
	const state = orders.getState();
	const asShown = (order) => ({ ...order, status: shownStatus(state, order) });
	tell("board", {
		orders: [...state.byId.values()].map(asShown),
		lostIds: rewind.getState().lost.map(({ id }) => id),
		failedTicketIds: failedPrintouts(workspace).map(({ ticket }) => ticket?.id),
	});
}
