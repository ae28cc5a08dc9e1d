import { printingProblem } from "@passbell/domain/printing/readiness.js";
import { SECOND } from "@passbell/domain/time.js";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { counted } from "../constants/wording.js";
import { useList } from "./useList.js";
import { useTablet } from "./useTablet.js";
import { useWorkspace } from "./useWorkspace.js";

const RECHECK_INTERVAL = 30 * SECOND;

export function usePrinting() {
	return useWorkspace().printing;
}

/** `{printers, mappings, statuses}` */
export function usePrintSetup() {
	return useStore(usePrinting().setup);
}

/** The facts change every second, so select what is to be shown. */
export function usePrintFacts(select) {
	return useStore(usePrinting().facts, select);
}

/** Keeps asking every printer for its status, for as long as it's on. */
export function usePrinterChecks(isOn) {
	const { clock } = useTablet().device;
	const { records, setup, driver } = usePrinting();
	const isRestored = useStore(records, (state) => state.isRestored);

	useEffect(() => {
		if (!isOn || !isRestored) return;
		const checkAll = () => setup.getState().printers.forEach(driver.check);
		// An unplugged printer takes seconds to find out, and must not show as ready meanwhile.
		setup.doubtReadyPrinters();
		checkAll();
		return clock.every(RECHECK_INTERVAL, checkAll);
	}, [isOn, isRestored, clock, setup, driver]);
}

/** `{isReady, summary}`: whether tickets would print if an order came in now. */
export function usePrinterReadiness() {
	const printing = usePrinting();
	const { printers, statuses } = usePrintSetup();
	const { error } = useStore(printing.records);
	const rules = useList(printing.rules).data?.rules;
	const problem = usePrintFacts((facts) => printingProblem(rules ?? [], statuses, facts));
	usePrinterChecks(useIsFocused());

	const notReady = (summary) => ({ isReady: false, summary });
	if (error) return notReady(error.message);
	if (problem) return notReady(problem);
	if (!rules) return notReady("The auto-print rules haven’t loaded");
	if (printers.some(({ id }) => !statuses[id])) return notReady("Checking printers…");
	if (printers.length === 0) return { isReady: true, summary: "No printers on this tablet" };
	return { isReady: true, summary: `${counted(printers.length, "printer")} ready` };
}
