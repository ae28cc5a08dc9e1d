import { printersServing } from "@passbell/domain/printing/mappings.js";
import { troublesIn } from "@passbell/domain/printing/progress.js";
import { stationOf } from "@passbell/domain/printing/stations.js";
import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { SECOND } from "@passbell/domain/time.js";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { counted } from "../constants/wording.js";
import { useList } from "./useList.js";
import { useTablet } from "./useTablet.js";
import { useOrders, useServerTime, useWorkspace } from "./useWorkspace.js";

const RECHECK_INTERVAL = 30 * SECOND;
const TROUBLE_INTERVAL = 5 * SECOND;

export function usePrinting() {
	return useWorkspace().printing;
}

/** `{printers, mappings, statuses}` */
export function usePrintSetup() {
	return useStore(usePrinting().setup);
}

/** The `tablet` that domain/printing/progress.js works from. */
export function usePrintingTablet() {
	const { printers, mappings } = usePrintSetup();
	const { jobs, stationsElsewhere } = useStore(usePrinting().jobs);
	return useMemo(
		() => ({ printers, mappings, jobs, stationsElsewhere }),
		[printers, mappings, jobs, stationsElsewhere],
	);
}

/** `[troubles, dismissAll]`. A dismissed trouble is back if it gets worse. */
export function usePrintTroubles() {
	const { jobs } = usePrinting();
	const tablet = usePrintingTablet();
	const byId = useOrders((orders) => orders.byId);
	const now = useServerTime((time) => time - (time % TROUBLE_INTERVAL));
	const dismissedIds = useStore(jobs, (queue) => queue.dismissedIds);
	const all = useMemo(() => troublesIn(byId, tablet, now), [byId, tablet, now]);
	const idOf = ({ id, progress }) => `${id} ${progress}`;

	return [
		all.filter((trouble) => !dismissedIds.includes(idOf(trouble))),
		() => jobs.setDismissed(all.map(idOf)),
	];
}

/** Asks every printer for its status, and keeps asking those with a fault for as long as it's on. */
export function usePrinterChecks(isOn = true) {
	const { clock, log } = useTablet().device;
	const { records, setup, driver } = usePrinting();
	const isRestored = useStore(records, (state) => state.isRestored);

	useEffect(() => {
		if (!isOn || !isRestored) return;
		const check = (printer) =>
			driver.check(printer).catch((error) => log.warn("Printer not checked", error));
		setup.getState().printers.forEach(check);
		return clock.every(RECHECK_INTERVAL, () => {
			const { printers, statuses } = setup.getState();
			printers.filter(({ id }) => statuses[id] !== "ready").forEach(check);
		});
	}, [isOn, isRestored, clock, log, setup, driver]);
}

/** `{isReady, summary}`: whether tickets would print if an order came in now. */
export function usePrinterReadiness() {
	const { records, rules } = usePrinting();
	const setup = usePrintSetup();
	const { error } = useStore(records);
	const allRules = useList(rules).data?.rules ?? [];
	usePrinterChecks();

	const { printers, statuses } = setup;
	const notReady = (summary) => ({ isReady: false, summary });
	if (error) return notReady(error.message);
	if (printers.length === 0) return { isReady: true, summary: "No printers on this tablet" };

	const faulty = printers.find(({ id }) => statuses[id] && statuses[id] !== "ready");
	if (faulty) return notReady(`${faulty.name}: ${PRINT_STATUSES[statuses[faulty.id]].label}`);
	if (printers.some(({ id }) => !statuses[id])) return notReady("Checking printers…");

	const isMapped = (rule) => printersServing(stationOf(rule), setup).length > 0;
	if (allRules.length > 0 && !allRules.some(isMapped))
		return notReady("No auto-print rule has a printer");
	return { isReady: true, summary: `${counted(printers.length, "printer")} ready` };
}
