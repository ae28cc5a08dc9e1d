export default function OrderingControls() {
	return null;
}
