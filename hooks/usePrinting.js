export function usePrinterReadiness() {
	return { isReady: true, summary: "No printers on this tablet" };
}
