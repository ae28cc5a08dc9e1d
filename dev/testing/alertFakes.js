export function createAlertFakes() {
	return {};
}
