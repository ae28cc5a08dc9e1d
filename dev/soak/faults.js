// A fault strikes one of the venue's parts once in `every` stretch of the run, and `lasts` between
// two lengths. `strike` resolves once the part is broken, and `mend` once it works again.
import { setTimeout as sleep } from "node:timers/promises";
import { CLAIM_LENGTH } from "@passbell/domain/orders/tickets.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { REPLY_TIMEOUT } from "../../server/database/pool.js";
import { CONDITIONS } from "../printer/printerModel.js";

export const ROUND = 40 * SECOND;
/** A run of this length meets every fault. */
export const FULL_LENGTH = 8 * MINUTE;

// Some outlast the tablet's 10 s wait for a reply.
const BRIEF = { every: ROUND, lasts: [SECOND, 12 * SECOND] };
// A rewind marks every earlier order's tickets, which would hide a takeover that marks none.
const LAG = { every: ROUND, lasts: [SECOND, 5 * SECOND], onlyInLast: 3 * MINUTE };
const PAST_ALL_RETRIES = { every: FULL_LENGTH, lasts: [90 * SECOND, 100 * SECOND] };
const PAST_A_CLAIM = {
	every: 4 * MINUTE,
	lasts: [CLAIM_LENGTH + 5 * SECOND, CLAIM_LENGTH + 15 * SECOND],
};

// A fault that waits for a ticket strikes anyway if none comes.
const LONGEST_WAIT_FOR_A_TICKET = 10 * SECOND;

const killed = { strike: (part) => part.kill(), mend: (part) => part.start() };
const killedAfterPrinting = { ...killed, strike: crashAfterNextTicket };
const rewound = {
	strike: (database) => database.fallBehind(),
	mend: (database) => database.promote(),
};
const onLink = (strike) => ({
	strike: ({ link }) => strike(link),
	mend: ({ link }) => link.restore(),
});
const cut = onLink((link) => link.cut());
const stalled = onLink((link) => link.blackOut());
// Every connection that a server has may be dead, and only its own time limit tells it so.
const stalledUntilNoticed = {
	...stalled,
	async mend(server) {
		stalled.mend(server);
		await sleep(REPLY_TIMEOUT);
	},
};
const delayed = onLink((link) => link.hold());
const losingReplies = onLink((link) => link.loseReplies());
const onReceiver = (strike) => ({ strike, mend: (receiver) => receiver.accept() });
const refusing = onReceiver((receiver) => receiver.refuse());
const hanging = onReceiver((receiver) => receiver.hang());
const onPrinter = (strike) => ({ strike, mend: (printer) => printer.setState(CONDITIONS) });
const unplugged = onPrinter(unplugAfterNextTicket);
const runningOut = onPrinter(runOutDuringNextTicket);

export const FAULTS = [
	{ name: "server killed", hits: "servers", ...killed, ...BRIEF },
	{ name: "database link cut", hits: "servers", ...cut, ...BRIEF },
	{ name: "database link stalled", hits: "servers", ...stalledUntilNoticed, ...BRIEF },
	{ name: "database rewound", hits: "databases", ...rewound, ...LAG },
	{ name: "storefront replies lost", hits: "storefrontLines", ...losingReplies, ...BRIEF },
	{ name: "storefront link delayed", hits: "storefrontLines", ...delayed, ...BRIEF },
	{ name: "webhooks refused", hits: "receivers", ...refusing, ...BRIEF },
	{ name: "webhooks left hanging", hits: "receivers", ...hanging, ...BRIEF },
	{ name: "tablet link cut", hits: "tablets", ...cut, ...BRIEF },
	{ name: "tablet link stalled", hits: "tablets", ...stalled, ...BRIEF },
	{ name: "tablet link delayed", hits: "tablets", ...delayed, ...BRIEF },
	{ name: "tablet replies lost", hits: "tablets", ...losingReplies, ...BRIEF },
	{ name: "tablet killed", hits: "tablets", ...killed, ...BRIEF },
	{ name: "tablet killed as it prints", hits: "tablets", ...killedAfterPrinting, ...BRIEF },
	{ name: "tablet off past its claim", hits: "tablets", ...killedAfterPrinting, ...PAST_A_CLAIM },
	{ name: "printer unplugged", hits: "printers", ...unplugged, ...BRIEF },
	{ name: "printer out of paper", hits: "printers", ...runningOut, ...BRIEF },
	{ name: "printer off, with a backup", hits: "backedUp", ...unplugged, ...PAST_ALL_RETRIES },
	{ name: "printer off, with no backup", hits: "notBackedUp", ...unplugged, ...PAST_ALL_RETRIES },
];

async function crashAfterNextTicket(tablet) {
	await Promise.race([tablet.crashAfterNextTicket(), sleep(LONGEST_WAIT_FOR_A_TICKET)]);
	await tablet.kill();
}

/** The paper is out, but the tablet is never told so. */
function unplugAfterNextTicket(printer) {
	const hasNewPaper = ({ papers }, before) => papers.length > before.papers.length;
	return breakWhen(hasNewPaper, printer, { isUnplugged: true });
}

function runOutDuringNextTicket(printer) {
	printer.setState({ isAboutToRunOut: true });
	return breakWhen(({ isOutOfPaper }) => isOutOfPaper, printer, { isOutOfPaper: true });
}

/** Within that very change, before the printer can answer anything more. */
function breakWhen(isTheMoment, printer, condition) {
	return new Promise((resolve) => {
		const timer = setTimeout(breakNow, LONGEST_WAIT_FOR_A_TICKET);
		const unsubscribe = printer.subscribe((state, before) => {
			if (isTheMoment(state, before)) breakNow();
		});

		function breakNow() {
			clearTimeout(timer);
			unsubscribe();
			printer.setState(condition);
			resolve();
		}
	});
}
