export default function PrintersSection() {
	return null;
}
