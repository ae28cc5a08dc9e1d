import countBy from "lodash/countBy.js";

const PROBLEMS_SHOWN = 3;

export function hasPassed({ problems }) {
	return problems.length === 0;
}

/** The text that ends a run. Its counts show whether the faults hit anything. */
export function verdict({ outages, tablets }, results) {
	const taps = tablets.flatMap((tablet) => tablet.tapOutcomes);
	return [
		"",
		`${outages.length} faults`,
		...countLines(countBy(outages.map(({ fault }) => fault).sort())),
		`${taps.length} taps by staff`,
		...countLines(countBy(taps)),
		"",
		...results.flatMap(resultLines),
	].join("\n");
}

function resultLines(result) {
	const { promise, met, counts, problems } = result;
	return [
		hasPassed(result) ? `PASS  ${promise}` : `FAIL  ${promise} (problems: ${problems.length})`,
		...countLines({ ...met, ...counts }),
		...problems.slice(0, PROBLEMS_SHOWN).map((problem) => line("!", problem)),
	];
}

function countLines(counts) {
	return Object.entries(counts).map(([what, count]) => line(count, what));
}

function line(figure, text) {
	return `${String(figure).padStart(11)}  ${text}`;
}
