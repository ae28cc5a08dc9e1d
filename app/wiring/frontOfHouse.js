export function wireFrontOfHouse() {
	return {};
}
