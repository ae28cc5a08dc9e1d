import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { withdrawn } from "@passbell/domain/writes.js";
import { createStore } from "zustand/vanilla";
import { NoReply } from "../../services/api/client.js";
import { createEvents } from "../../services/events.js";
import { keepAsking } from "../../services/keepAsking.js";
import { createSavedWrites } from "./savedWrites.js";

/**
 * One thing that staff asked the server to do.
 * @typedef {object} Write
 * @property {string} id new for each attempt
 * @property {string} name what staff would call it, such as "Accept #41"
 * @property {string} call its name in `CALLS`
 * @property {string} subjectId what it changes: the id in the call's path, or else a word for it
 * @property {object} body
 * @property {string[]} sets what it changes in its subject; by default, the fields of its body
 * @property {string} tenantId
 * @property {string} tenantName
 * @property {number} sentAt
 * @property {"sending" | "unknown" | "done" | "notDone"} state
 * @property {{code: string, message: string} | null} refusal why it was not done
 * @property {boolean} [lacksDetails] if a sign-out erased what it would take to try again
 */

const OVERDUE_AFTER = 3 * SECOND;
const DONE_SHOWN_FOR = MINUTE;

export function isUnsettled({ state }) {
	return state === "sending" || state === "unknown";
}

/**
 * The one way in which this tablet writes. It holds each Write until it is known to be done, or
 * until staff dismiss it, through a switch of tenant and a restart.
 */
export function createWritesStore({ device, api, session }) {
	const { clock, log, newId } = device;
	const store = createStore(() => ({ writes: [] }));
	const events = createEvents();

	const all = () => store.getState().writes;
	const find = (id) => all().find((write) => write.id === id);
	const keepOnly = (shouldKeep) => store.setState({ writes: all().filter(shouldKeep) });
	const dismiss = (id) => keepOnly((write) => write.id !== id);
	const isSignedIn = () => session.getState().token !== null;
	const saved = createSavedWrites({ device, getWrites: all, isSignedIn });

	function update({ id }, change) {
		store.setState({
			writes: all().map((held) => (held.id === id ? { ...held, ...change } : held)),
		});
	}

	/** Only a write that staff have been left in doubt about needs to say that it was done. */
	function markDone(write) {
		if (find(write.id)?.state === "unknown") {
			update(write, { state: "done" });
			clock.after(DONE_SHOWN_FOR, () => dismiss(write.id));
		} else {
			dismiss(write.id);
		}
		events.emit("done", write);
	}

	/** Returns the error to reject with. */
	function markNotDone(write, refusal) {
		const { code = "internal", message } = refusal;
		update(write, { state: "notDone", refusal: { code, message } });
		return Object.assign(refusal, { write });
	}

	/** For a write that got no reply. Resolves to whether it was made. */
	async function findOut(write) {
		update(write, { state: "unknown" });
		const canAsk = () => isSignedIn() && find(write.id) !== undefined;
		const wasMade = await keepAsking({ ask: () => api.settle(write), canAsk, clock, log });
		if (wasMade) markDone(write);
		else markNotDone(write, withdrawn());
		return wasMade;
	}

	/** A repeat of a write that was made changes nothing. */
	function fetchLostReply(write) {
		const { token } = session.getState();
		const canAsk = () => isSignedIn() && session.getState().token === token;
		return keepAsking({ ask: () => api.send(write), canAsk, clock, log });
	}

	/** In this order, so that the server never makes a write that a restarted tablet has not heard of. */
	async function saveAndSend(write) {
		const cancelDoubt = clock.after(OVERDUE_AFTER, () => update(write, { state: "unknown" }));
		try {
			await saved.save();
			return await api.send(write);
		} finally {
			cancelDoubt();
		}
	}

	/** Resolves to the reply once the write is known to be done, or rejects with a Refusal. */
	async function send({ body = {}, sets = Object.keys(body), ...intent }) {
		const write = {
			...intent,
			body,
			sets,
			id: newId(),
			sentAt: clock.now(),
			state: "sending",
			refusal: null,
		};
		store.setState({ writes: [...all().filter((held) => !replaces(write, held)), write] });

		let reply;
		try {
			reply = await saveAndSend(write);
		} catch (error) {
			if (!(error instanceof NoReply)) throw markNotDone(write, error);
			if (await findOut(write)) return fetchLostReply(write);
			throw Object.assign(withdrawn(), { write });
		}
		markDone(write);
		return reply;
	}

	function followLogin({ token }, before) {
		if (token === before.token) return;
		if (token) keepOnly(({ tenantId }) => session.tenantList.find(tenantId));
		else saved.save();
	}

	function forgetLostTenant({ lostTenantName }, before) {
		if (lostTenantName) keepOnly(({ tenantId }) => tenantId !== before.tenantId);
	}

	return {
		...store,
		send,
		find,
		dismiss,

		/** Gives a workspace its `write({name, call, subjectId, body})`. */
		writerFor: (tenantStore) => (intent) => {
			const { id, name } = tenantStore.getState().tenant;
			return send({ ...intent, tenantId: id, tenantName: name });
		},

		onDone: (listener) => events.on("done", listener),

		/** Follows `session.restore`. */
		async restore() {
			store.setState({ writes: await saved.load() });
			store.subscribe(saved.save);
			session.subscribe(followLogin);
			session.subscribe(forgetLostTenant);
			all().filter(isUnsettled).forEach(findOut);
		},
	};
}

/** Doing a thing again by hand answers its notice, just as Try again does. */
function replaces(write, earlier) {
	return (
		earlier.state === "notDone" &&
		["tenantId", "call", "subjectId"].every((key) => earlier[key] === write[key]) &&
		earlier.sets.every((name) => write.sets.includes(name))
	);
}
