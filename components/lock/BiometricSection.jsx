export default function BiometricSection() {
	return null;
}
