import { isCalledOff } from "@passbell/domain/orders/status.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import countBy from "lodash/countBy.js";
import groupBy from "lodash/groupBy.js";
import partition from "lodash/partition.js";
import { copyLabelOf, ONLY_COPY } from "./copies.js";
import { wasForgotten } from "./rewinds.js";

export function checkTickets({ orders, tablets, papers, rewinds }) {
	const wholePapers = papers.filter((paper) => paper.isCut);
	const papersByNumber = groupBy(wholePapers, "number");
	const papersOf = (order) => papersByNumber[order.number] ?? [];
	// The server can't take back a paper that it no longer knows of.
	const [excused, leftStanding] = partition(
		orders.flatMap((order) =>
			papersLeftStanding(order, papersOf(order)).map((paper) => ({ order, paper })),
		),
		({ order, paper }) => wasForgotten(paper, order, rewinds),
	);

	function lostTicketsOf(order) {
		const owed = ticketsOwed(order).filter((ticket) => !showsAsFailed(ticket, tablets));
		return owed
			.filter((ticket) => timesOnPaper(ticket, papersOf(order)) < twinsOf(ticket, owed).length)
			.map(
				({ kind, remotePrinterId, state }) =>
					`#${order.number} has no ${kind} paper for ${remotePrinterId}; its ticket is ${state}`,
			);
	}

	const tickets = orders.flatMap((order) => order.tickets);
	return {
		promise: "Every due ticket printed or shows as failed",
		problems: [
			...orders.flatMap(lostTicketsOf),
			...leftStanding.map(
				({ order, paper: { station, printer } }) =>
					`#${order.number} is ${order.status}, and no slip was due for ${station} on ${printer}`,
			),
		],
		met: {
			"CANCELLED slips": wholePapers.filter(({ kind }) => kind === "cancellation").length,
			"taken over from another tablet": tickets.filter(wasTakenOver).length,
			"papers from a backup printer": wholePapers.filter(isFromBackup).length,
			"papers broken off": papers.length - wholePapers.length,
		},
		counts: {
			...countBy(tickets, "state"),
			"excused: no slip, as a rewind forgot the paper": excused.length,
		},
	};
}

export function showsAsFailed({ id }, tablets) {
	return tablets.every((tablet) => tablet.failedTicketIds.includes(id));
}

/** An order that is called off is owed only its CANCELLED slips. changes.js looks at CHANGED ones. */
function ticketsOwed(order) {
	return order.tickets.filter(({ kind }) =>
		isCalledOff(order) ? kind === "cancellation" : kind !== "change",
	);
}

/** The paper decides, whatever the server was told. */
function timesOnPaper({ kind, remotePrinterId, copies }, papers) {
	const matching = papers.filter(
		(paper) => paper.kind === kind && paper.station === remotePrinterId,
	);
	// A reprint that settles no ticket comes in one copy, whatever the rule asks for.
	const { [ONLY_COPY]: singles = 0, ...numbered } = countBy(matching, copyLabelOf);
	const timesByCopy = copies === 1 ? [singles] : Object.values(numbered);
	return timesByCopy.length === copies ? Math.min(...timesByCopy) : 0;
}

/** With itself. A station whose paper is on two printers is owed two slips. */
function twinsOf(ticket, tickets) {
	return tickets.filter(
		(twin) => twin.kind === ticket.kind && stationOf(twin) === stationOf(ticket),
	);
}

/** Papers that a station would go on cooking from, as no slip takes them back. */
function papersLeftStanding(order, papers) {
	if (!isCalledOff(order)) return [];
	// A slip that names no printer goes to its station's, which has the station's name.
	const isTakenBack = ({ station, printer }) =>
		ticketsOwed(order).some(
			(slip) => stationOf(slip) === station && (slip.printer?.name ?? station) === printer,
		);
	return papers.filter((paper) => paper.kind === "order" && !isTakenBack(paper));
}

function wasTakenOver({ claimedBy }) {
	return claimedBy.length > 1;
}

function isFromBackup({ station, printer, marks }) {
	return station !== printer && !marks.includes("REPRINT");
}
