export default function ReprintButton() {
	return null;
}
