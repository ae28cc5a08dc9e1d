import { hasLostItsPrinter, printersServing } from "./mappings.js";
import { stationOf } from "./stations.js";
import { PRINT_STATUSES } from "./status.js";

/**
 * Why a ticket might not print if an order came in now, or null.
 * @param statuses by printer id, what it last said
 * @param {import("./progress.js").PrintFacts} facts
 */
export function printingProblem(rules, statuses, facts) {
	const faulty = facts.printers.find(({ id }) => statuses[id] && statuses[id] !== "ready");
	if (faulty) return `${faulty.name}: ${PRINT_STATUSES[statuses[faulty.id]].label}`;

	const stations = rules.map(stationOf);
	const bereft = stations.find((station) => hasLostItsPrinter(station, facts));
	if (bereft) return `The printer for “${bereft}” was deleted`;

	const isServed = (station) =>
		printersServing(station, facts).length > 0 || facts.servedElsewhere.has(station);
	const unserved = stations.find((station) => !isServed(station));
	return unserved ? `No printer is chosen for “${unserved}”` : null;
}
