import { Refusal } from "@passbell/domain/refusal.js";
import { ASK_INTERVAL } from "../../services/keepAsking.js";
import { settle } from "./rig.js";

/** Lets a write go as far as it can without time passing. Its outcome is left to the notices. */
export function attempt(writing) {
	writing.catch((error) => expect(error).toBeInstanceOf(Refusal));
	return settle();
}

export function noticesOn({ workspace }) {
	return workspace.notices.getState().notices;
}

export function noticeTitles(rig) {
	return noticesOn(rig).map(({ title }) => title);
}

export function firstNotice({ workspace }) {
	return workspace.writeNotices.getNotices()[0];
}

export function tryAgain(rig) {
	const { id, canRetry } = firstNotice(rig);
	expect(canRetry).toBe(true);
	return attempt(rig.workspace.writeNotices.retry(id));
}

export function comeBackOnline({ network, pass }) {
	network.restore();
	return pass(ASK_INTERVAL);
}
