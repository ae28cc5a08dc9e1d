export default function AlertsOffBanner() {
	return null;
}
