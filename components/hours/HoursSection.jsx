export default function HoursSection() {
	return null;
}
