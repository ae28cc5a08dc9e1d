import { EmptyState } from "../ui/index.js";

export default function EmptyDay({ isSearched }) {
	if (isSearched) {
		return (
			<EmptyState
				icon="search"
				title="No reservation matches"
				message="Check the name, table or phone, or try another day."
			/>
		);
	}
	return (
		<EmptyState
			icon="calendar-outline"
			title="No reservations for this day"
			message="Add a booking or a walk-in above. Online bookings appear here as they are made."
		/>
	);
}
