// The real server, in a process of its own that serverProcess.js steers by messages.
import {
	addUser,
	grantTenants,
	removeUser,
	revokeTenants,
	setPassword,
	setRole,
} from "../../server/accounts/manage.js";
import { openDatabase } from "../../server/database/pool.js";
import { eraseCustomer } from "../../server/erasure/eraseCustomer.js";
import { startServer } from "../../server/start.js";
import { addTenant, editTenant, listTenants, setAdminLogin } from "../../server/tenants/manage.js";
import { setWebhook, turnWebhookOff } from "../../server/webhooks/manage.js";
import { createCertificate } from "../certificate.js";

const HOST = "127.0.0.1";
const LOG_LINES_KEPT = 2000;

let server;
let db;
let clockOffset = 0;
let offsetAtStart;
const clock = { now: () => Date.now() + clockOffset };

const logLines = [];
const logStream = {
	write(line) {
		logLines.push(line);
		if (logLines.length > LOG_LINES_KEPT) logLines.shift();
	},
};

const commands = {
	async start({ databaseUrl, port = 0, certificate, startsAt }) {
		if (startsAt) commands.setClock(startsAt);
		offsetAtStart = clockOffset;
		const tls = certificate ?? (await createCertificate([HOST, "localhost"]));
		const logger = { stream: logStream };
		server = await startServer({ databaseUrl, host: HOST, port, tls, clock, logger });
		db = openDatabase(databaseUrl);
		return { port: server.port, certificate: tls };
	},
	close: () => server.close(),
	now: clock.now,
	setClock: (instant) => (clockOffset = new Date(instant).getTime() - Date.now()),
	advanceClock: (milliseconds) => (clockOffset += milliseconds),
	resetClock: () => (clockOffset = offsetAtStart),
	addTenant: (details) => addTenant(db, details),
	editTenant: (tenantId, details) => editTenant(db, tenantId, details),
	listTenants: () => listTenants(db),
	setWebhook: (tenantId, details) => setWebhook(db, tenantId, details),
	turnWebhookOff: (tenantId) => turnWebhookOff(db, tenantId),
	eraseCustomer: (tenantId, details) => eraseCustomer(db, tenantId, details),
	addUser: (details) => addUser(db, details),
	grantTenants: (details) => grantTenants(db, details),
	revokeTenants: (details) => revokeTenants(db, details),
	setRole: (details) => setRole(db, details),
	setPassword: (details) => setPassword(db, details),
	removeUser: (details) => removeUser(db, details),
	setAdminLogin: (tenantId, isOn) => setAdminLogin(db, tenantId, isOn),
	query: (sql, values) => db.query(sql, values),
	log: () => logLines.join(""),
	memoryUsage: () => process.memoryUsage(),
};

process.on("message", async ({ id, command, args }) => {
	try {
		process.send({ id, result: await commands[command](...args) });
	} catch (error) {
		process.send({ id, failure: (error.cause ?? error).stack });
	}
});

// Never outlive the process that started this one.
process.on("disconnect", () => process.exit());
