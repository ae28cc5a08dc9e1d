import { counted, dotted } from "../../constants/wording.js";
import { useUnseenBookings } from "../../hooks/useReservationLists.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Banner, Button } from "../ui/index.js";

export default function UnseenBanner() {
	const { openList } = useWorkspace().unseenBookings;
	const unseen = useUnseenBookings();
	if (unseen.length === 0) return null;

	function tally(wanted, noun) {
		const count = unseen.filter(({ state }) => state === wanted).length;
		return count > 0 && counted(count, noun);
	}

	const tallies = dotted(tally("booked", "new booking"), tally("cancelled", "cancellation"));
	return (
		<Banner icon="notifications" message={`Online: ${tallies}`}>
			<Button label="Show" aria-label="Show what is new online" onPress={openList} />
		</Banner>
	);
}
