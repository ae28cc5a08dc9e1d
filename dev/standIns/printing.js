export function createPrintingStandIns() {
	return {};
}
