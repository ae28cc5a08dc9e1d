export function createPrintingFakes() {
	return {};
}
