export function wirePrinting() {
	return {};
}
