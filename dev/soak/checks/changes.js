import { changesOf } from "@passbell/domain/changes/record.js";
import { slipsAhead } from "@passbell/domain/changes/slips.js";
import { isCalledOff } from "@passbell/domain/orders/status.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import groupBy from "lodash/groupBy.js";
import partition from "lodash/partition.js";
import uniq from "lodash/uniq.js";
import { extraOf } from "../changes.js";
import { isMarked } from "./copies.js";
import { forgottenClaims, setbacksOf } from "./rewinds.js";
import { showsAsFailed } from "./tickets.js";

export function checkChanges({ orders, tablets, papers, rewinds }) {
	const wholePapers = papers.filter((paper) => paper.isCut);
	const papersByNumber = groupBy(wholePapers, "number");
	const changed = orders.filter((order) => changesOf(order).length > 0);
	// The server works out slips from its record of the paper, part of which a rewind can take away.
	const hasWholeRecord = (order) =>
		setbacksOf(order, rewinds).flatMap(forgottenClaims).length === 0;
	const [judged, excused] = partition(changed, hasWholeRecord);

	function problemsWith(order) {
		return Object.entries(groupBy(papersByNumber[order.number], "station")).flatMap(
			([station, own]) => {
				const owed = order.tickets.filter(
					(ticket) => ticket.change && stationOf(ticket) === station,
				);
				const failed = owed.filter((slip) =>
					[slip, ...slipsAhead(slip, order)].some((ticket) => showsAsFailed(ticket, tablets)),
				);
				const slips = own.filter(({ kind }) => kind === "change");
				return [
					...(isCalledOff(order) ? [] : missing(order, own, failed)),
					...doubled(order, slips, owed),
					...outOfOrder(order, slips),
				].map((problem) => `#${order.number} at ${station}: ${problem}`);
			},
		);
	}

	const slips = wholePapers.filter(({ kind }) => kind === "change");
	return {
		promise: "Each CHANGED slip comes out once, and in order",
		problems: judged.flatMap(problemsWith),
		met: {
			changes: changed.flatMap(changesOf).length,
			"orders changed": changed.length,
			slips: slips.length,
		},
		counts: {
			"marked slips": slips.filter(isMarked).length,
			"excused: a rewind forgot some of the printing": excused.flatMap(problemsWith).length,
		},
	};
}

/** A cook may go by any copy of the ticket, so a change that one of them lacks needs a slip. */
function missing(order, papers, failedSlips) {
	const { order: tickets = [], change: slips = [] } = groupBy(papers, "kind");
	return changesOf(order)
		.filter((change) => !tickets.every(tellsOf(change)) && !slips.some(tellsOf(change)))
		.filter(({ version }) => !failedSlips.some((slip) => slip.change.version === version))
		.map(({ version }) => `no slip for version ${version}`);
}

/** Each printer that has the ticket is owed a plain slip of its own. */
function doubled(order, slips, owed) {
	return changesOf(order)
		.filter((change) => {
			const plain = slips.filter(tellsOf(change)).filter((slip) => !isMarked(slip));
			const printers = uniq(plain.map(({ printer }) => printer));
			const due = owed.filter((slip) => slip.change.version === change.version);
			return plain.length > Math.min(printers.length, due.length);
		})
		.map(({ version }) => `a second slip for version ${version} has no mark`);
}

function outOfOrder(order, slips) {
	const versionOn = (slip) => changesOf(order).find((change) => tellsOf(change)(slip))?.version;
	const isLate = (slip, position) => {
		const before = slips.slice(0, position);
		// Staff at another tablet may have sent its first copy to another printer.
		const isRepeat = before.map(versionOn).includes(versionOn(slip));
		if (isRepeat || slip.marks.includes("POSSIBLE DUPLICATE")) return false;
		return before.some(
			(other) => other.printer === slip.printer && versionOn(other) > versionOn(slip),
		);
	};
	return slips.filter(isLate).map((slip) => `version ${versionOn(slip)} came after a later one`);
}

function tellsOf(change) {
	return ({ text }) => text.includes(extraOf(change));
}
