import { isCalledOff } from "@passbell/domain/orders/status.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import countBy from "lodash/countBy.js";
import groupBy from "lodash/groupBy.js";
import uniqBy from "lodash/uniqBy.js";
import { copyLabelOf } from "./copies.js";
import { undoneBy } from "./rewinds.js";

export function checkTickets({ orders, tablets, papers, rewinds }) {
	const wholePapers = papers.filter((paper) => paper.isCut);
	const papersByNumber = groupBy(wholePapers, "number");
	// After a rewind the server may not know of a paper, and so can't take it back.
	const undoneIds = new Set(undoneBy(rewinds).map(({ id }) => id));

	function problemsWith(order) {
		const ownPapers = papersByNumber[order.number] ?? [];
		const lost = ticketsOwed(order).filter(
			(ticket) => !isOnPaper(ticket, ownPapers) && !showsAsFailed(ticket, tablets),
		);
		return [
			...lost.map(
				({ kind, remotePrinterId, state }) =>
					`#${order.number} has no ${kind} paper for ${remotePrinterId}; its ticket is ${state}`,
			),
			...papersLeftStanding(order, undoneIds.has(order.id) ? [] : ownPapers).map(
				({ station, printer }) =>
					`#${order.number} is ${order.status}, and no slip was due for ${station} on ${printer}`,
			),
		];
	}

	const tickets = orders.flatMap((order) => order.tickets);
	return {
		promise: "Every due ticket printed or shows as failed",
		problems: orders.flatMap(problemsWith),
		counts: {
			...countBy(tickets, "state"),
			"taken over from another tablet": tickets.filter(wasTakenOver).length,
			"papers from the other station's printer": wholePapers.filter(wasDiverted).length,
			"papers broken off": papers.length - wholePapers.length,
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
function isOnPaper({ kind, remotePrinterId, copies }, papers) {
	const matching = papers.filter(
		(paper) => paper.kind === kind && paper.station === remotePrinterId,
	);
	return uniqBy(matching, copyLabelOf).length === copies;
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

function wasDiverted({ station, printer }) {
	return station !== printer;
}
