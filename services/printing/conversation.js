import { languageOf } from "@passbell/domain/printing/languages/index.js";
import { expectedAbilities } from "@passbell/domain/printing/printers.js";
import { isFromStar, withStarProbe } from "@passbell/domain/printing/replies.js";
import { canPrintWith } from "@passbell/domain/printing/status.js";
import { SECOND } from "@passbell/domain/time.js";
import { PrinterFault } from "./PrinterFault.js";

const LONG_WAIT = 3 * SECOND;
const SHORT_WAIT = SECOND;

/**
 * What is said to a printer over one open connection.
 *
 * Cheap printers answer no questions, so silence is a fault only in one that is expected to answer.
 * Each ability is true, false (don't ask) or null (ask, but don't wait long).
 */
export function createConversation(connection, printer, onLearned) {
	const { questions } = languageOf(printer);
	const abilities = expectedAbilities(printer);

	function learn(ability) {
		abilities[ability] = true;
		if (!printer[ability]) onLearned({ [ability]: true });
	}

	/** "ready", "paperLow", or null for silence. */
	async function ask(question, patience, ability) {
		const status = await connection.ask(question, patience);
		if (status === null) return null;
		learn(ability);
		if (!canPrintWith(status)) throw new PrinterFault(status);
		return status;
	}

	/** "ready" or "paperLow". */
	async function checkStatus(patience = LONG_WAIT) {
		if (abilities.answersStatus === false) return statusOfSilence();
		const condition = abilities.answersStatus
			? await ask(questions.condition, patience, "answersStatus")
			: await ask(withStarProbe(questions.condition), SHORT_WAIT, "answersStatus");
		if (condition === null) return statusOfSilence();
		if (!questions.paperLevel) return condition;
		return (await ask(questions.paperLevel, SHORT_WAIT, "answersStatus")) ?? condition;
	}

	function statusOfSilence() {
		if (connection.hasHeard(isFromStar) && !connection.hasHeard(questions.condition.isReply)) {
			throw new PrinterFault("wrongLanguage");
		}
		if (abilities.answersStatus) throw new PrinterFault("noAnswer");
		return "ready";
	}

	async function isConfirmed({ printTime }, timeLimit) {
		if (abilities.confirmsTickets === false) return false;
		const patience = abilities.confirmsTickets ? timeLimit : Math.max(LONG_WAIT, printTime);
		return (await ask(questions.finished, patience, "confirmsTickets")) !== null;
	}

	/** @param rendered from `renderDocument` */
	async function print(rendered) {
		const timeLimit = connection.timeLimitFor(rendered);
		await connection.send(rendered.bytes, timeLimit);
		if (await isConfirmed(rendered, timeLimit)) return;
		// A printer that stops in the middle confirms nothing, but still says why it stopped.
		await checkStatus(abilities.confirmsTickets ? LONG_WAIT : timeLimit);
		if (abilities.confirmsTickets) throw new PrinterFault("noAnswer");
	}

	return { checkStatus, print };
}
