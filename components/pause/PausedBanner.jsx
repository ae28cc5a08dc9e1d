export default function PausedBanner() {
	return null;
}
