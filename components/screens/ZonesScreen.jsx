export default function ZonesScreen() {
	return null;
}
