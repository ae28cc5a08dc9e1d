export default function TicketChip() {
	return null;
}
