import { changesOf } from "@passbell/domain/changes/record.js";
import { isCalledOff } from "@passbell/domain/orders/status.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import differenceBy from "lodash/differenceBy.js";
import groupBy from "lodash/groupBy.js";
import uniq from "lodash/uniq.js";
import { extraOf } from "../changes.js";
import { isMarked } from "./copies.js";
import { undoneBy } from "./rewinds.js";
import { showsAsFailed } from "./tickets.js";

export function checkChanges({ orders, tablets, papers, rewinds }) {
	const wholePapers = papers.filter((paper) => paper.isCut);
	const papersByNumber = groupBy(wholePapers, "number");
	const changed = orders.filter((order) => changesOf(order).length > 0);
	// After a rewind the server may know neither of a change nor of the paper before it.
	const judged = differenceBy(changed, undoneBy(rewinds), "id");

	function problemsWith(order) {
		return Object.entries(groupBy(papersByNumber[order.number], "station")).flatMap(
			([station, own]) => {
				const owed = order.tickets.filter(
					(ticket) => ticket.change && stationOf(ticket) === station,
				);
				const isExcused = isCalledOff(order) || owed.some((slip) => showsAsFailed(slip, tablets));
				const slips = own.filter(({ kind }) => kind === "change");
				return [
					...(isExcused ? [] : missing(order, own)),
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
		counts: {
			changes: changed.flatMap(changesOf).length,
			"orders changed": changed.length,
			"of those, set back by a rewind": changed.length - judged.length,
			slips: slips.length,
			"marked slips": slips.filter(isMarked).length,
		},
	};
}

/** A cook may go by any copy of the ticket, so a change that one of them lacks needs a slip. */
function missing(order, papers) {
	const { order: tickets = [], change: slips = [] } = groupBy(papers, "kind");
	return changesOf(order)
		.filter((change) => !tickets.every(tellsOf(change)) && !slips.some(tellsOf(change)))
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
		const before = slips
			.slice(0, position)
			.filter(({ printer }) => printer === slip.printer)
			.map(versionOn);
		const mayBeRepeat =
			before.includes(versionOn(slip)) || slip.marks.includes("POSSIBLE DUPLICATE");
		return !mayBeRepeat && before.some((version) => version > versionOn(slip));
	};
	return slips.filter(isLate).map((slip) => `version ${versionOn(slip)} came after a later one`);
}

function tellsOf(change) {
	return ({ text }) => text.includes(extraOf(change));
}
