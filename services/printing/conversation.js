import {
	canPrintWith,
	faultIn,
	FINISHED,
	PAPER_LEVEL,
	paperStatusIn,
	saysPaperEnded,
	WHY_STOPPED,
} from "@passbell/domain/printing/status.js";
import { SECOND } from "@passbell/domain/time.js";
import { PrinterFault } from "./PrinterFault.js";
import { timeToPrint } from "./printerLink.js";

const LONG_WAIT = 3 * SECOND;
const SHORT_WAIT = SECOND;

/**
 * What is said to a printer over one open link.
 *
 * Cheap printers answer no questions, so silence is a fault only in one that has answered before.
 * Each ability is true, false (don't ask) or null (ask, but don't wait long).
 */
export function createConversation(link, { answersStatus, confirmsTickets }, onLearned) {
	const abilities = { answersStatus, confirmsTickets };

	function learn(ability, isAble) {
		if (abilities[ability] !== null) return;
		abilities[ability] = isAble;
		onLearned({ [ability]: isAble });
	}

	async function requireNoFault(patience) {
		if (abilities.answersStatus === false) return;
		const isExpected = abilities.answersStatus;
		const answer = await link.ask(WHY_STOPPED, isExpected ? patience : SHORT_WAIT);
		if (answer === null && isExpected) throw new PrinterFault("noAnswer");
		if (answer === null) return;
		learn("answersStatus", true);
		if (faultIn(answer)) throw new PrinterFault(faultIn(answer));
	}

	/** "ready" or "paperLow". */
	async function requirePaper() {
		const answer = abilities.answersStatus ? await link.ask(PAPER_LEVEL, SHORT_WAIT) : null;
		const status = answer === null ? "ready" : paperStatusIn(answer);
		if (!canPrintWith(status)) throw new PrinterFault(status);
		return status;
	}

	async function checkStatus(patience = LONG_WAIT) {
		await requireNoFault(patience);
		return requirePaper();
	}

	async function isConfirmed(bytes) {
		if (abilities.confirmsTickets === false) return false;
		const patience = abilities.confirmsTickets ? timeToPrint(bytes) : LONG_WAIT;
		const answer = await link.ask(FINISHED, patience);
		if (answer === null) return false;
		learn("confirmsTickets", true);
		if (saysPaperEnded(answer)) throw new PrinterFault("outOfPaper");
		return true;
	}

	async function print(bytes) {
		await link.send(bytes);
		if (await isConfirmed(bytes)) return;
		// A printer that stops in the middle confirms nothing, but still says why it stopped.
		await checkStatus(timeToPrint(bytes));
		if (abilities.confirmsTickets) throw new PrinterFault("noAnswer");
	}

	/** Takes it that the printer can't answer what it has not answered so far. */
	function acceptSilence() {
		Object.keys(abilities).forEach((ability) => learn(ability, false));
	}

	return { checkStatus, print, acceptSilence };
}
