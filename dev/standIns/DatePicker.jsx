export default function DatePicker() {
	return null;
}
