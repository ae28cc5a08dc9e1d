import { fork } from "node:child_process";
import { EventEmitter, once } from "node:events";

const CHILD = new URL("tabletChild.js", import.meta.url);

/**
 * The app in a process of its own, so that a crash is a real one: nothing is saved or sent after it.
 * It reaches `server` through its own faulty `link`.
 */
export async function startKillableTablet({ name, server, settings }) {
	const link = await server.openLink();
	const messages = new EventEmitter();
	const firstShownAt = new Map();
	const tapOutcomes = [];
	const confirmedPayments = [];
	const missedIds = [];
	const removedIds = [];
	const killedAt = [];
	let child;
	let exited;

	messages.on("shown", ({ id, at }) => {
		if (!firstShownAt.has(id)) firstShownAt.set(id, at);
	});
	messages.on("tapped", (outcome) => tapOutcomes.push(outcome));
	messages.on("paid", (payment) => confirmedPayments.push(payment));
	messages.on("missed", (id) => missedIds.push(id));
	messages.on("removed", (id) => removedIds.push(id));

	async function start() {
		child = fork(CHILD, [JSON.stringify({ ...settings, name, apiUrl: link.apiUrl })]);
		child.on("message", ({ type, body }) => messages.emit(type, body));
		exited = once(child, "exit");
		child.on("exit", (exitCode) => {
			killedAt.push(Date.now());
			if (exitCode !== null) throw new Error(`The app on ${name} has crashed by itself`);
		});
		await once(messages, "started");
	}

	async function kill() {
		child.kill("SIGKILL");
		await exited;
	}

	await start();
	return {
		name,
		link,
		start,
		kill,
		close: kill,
		sendStaffHome: () => child.send("sendStaffHome"),

		/** Resolves once the app is dead. */
		crashAfterNextTicket() {
			child.send("crashAfterNextTicket");
			return exited;
		},

		/** `path` names the parts that must all work for an order to reach this tablet. */
		async readRecord() {
			child.send("describeBoard");
			const [board] = await once(messages, "board");
			const history = { firstShownAt, killedAt, tapOutcomes, confirmedPayments, missedIds };
			const lostIds = [...removedIds, ...board.lostIds];
			return { name, path: [name, server.name], ...history, ...board, lostIds };
		},
	};
}
