export function useDraftCount() {
	return 0;
}
