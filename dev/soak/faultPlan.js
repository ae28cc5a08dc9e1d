import { setTimeout as sleep } from "node:timers/promises";
import groupBy from "lodash/groupBy.js";
import sortBy from "lodash/sortBy.js";
import times from "lodash/times.js";

/**
 * `{fault, part, startsAfter, length}` for each blow of a run, earliest first. A part suffers one
 * fault at a time, so a blow that finds none free is left out.
 */
export function planFaults({ faults, parts, runLength, chance }) {
	const wanted = faults.flatMap((fault) => blowsOf(fault, runLength, chance));
	const plan = [];
	// The longest choose first, or they would seldom find a free part.
	for (const blow of sortBy(wanted, ({ length }) => -length)) {
		const isFree = (part) => !plan.some((other) => other.part === part && overlap(blow, other));
		const freeParts = parts[blow.fault.hits].filter(isFree);
		if (freeParts.length > 0) plan.push({ ...blow, part: chance.oneOf(freeParts) });
	}
	return sortBy(plan, "startsAfter");
}

/** Resolves, once all is mended, to each outage as it really was: `{fault, part, from, to}`. */
export async function inflict(plan) {
	const startedAt = Date.now();
	const outages = [];

	async function inflictInTurn(blows) {
		for (const { fault, part, startsAfter, length } of blows) {
			await sleep(Math.max(0, startedAt + startsAfter - Date.now()));
			await fault.strike(part);
			const from = Date.now();
			await sleep(length);
			await fault.mend(part);
			outages.push({ fault: fault.name, part: part.name, from, to: Date.now() });
		}
	}

	await Promise.all(Object.values(groupBy(plan, "part.name")).map(inflictInTurn));
	return outages;
}

function blowsOf(fault, runLength, chance) {
	const blows = times(Math.floor(runLength / fault.every), (stretch) => {
		const length = chance.between(...fault.lasts);
		const startsAfter = stretch * fault.every + chance.between(0, fault.every - length);
		return { fault, startsAfter, length };
	});
	return blows.filter(
		({ startsAfter }) => runLength - startsAfter <= (fault.onlyInLast ?? runLength),
	);
}

function overlap(a, b) {
	return a.startsAfter < b.startsAfter + b.length && b.startsAfter < a.startsAfter + a.length;
}
