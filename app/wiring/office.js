export function wireOffice() {
	return {};
}
