export function useCanUseBiometrics() {
	return false;
}
