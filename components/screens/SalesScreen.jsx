export default function SalesScreen() {
	return null;
}
