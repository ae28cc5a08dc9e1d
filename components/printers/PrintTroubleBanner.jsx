export default function PrintTroubleBanner() {
	return null;
}
