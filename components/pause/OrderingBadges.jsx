export default function OrderingBadges() {
	return null;
}
