import { addDays, formatDate } from "@passbell/domain/time.js";
import { dotted } from "../../constants/wording.js";
import { useClosure, useMayBeUnwatched } from "../../hooks/useOrdering.js";
import { useToday } from "../../hooks/useWorkspace.js";
import { Status } from "../ui/index.js";

const UNWATCHED = "Ordering has stopped, unless another tablet is connected";

/** Says why the storefront refuses orders. A pause has a banner of its own, on every tab. */
export default function StorefrontBanner() {
	const today = useToday();
	const closure = useClosure();
	const mayBeUnwatched = useMayBeUnwatched();

	if (closure) {
		const message = dotted(
			closedUntil(closure.opening, today),
			"The storefront takes no orders for now",
		);
		return <Status tone="info" icon="moon" message={message} />;
	}
	return mayBeUnwatched && <Status tone="danger" icon="eye-off" message={UNWATCHED} />;
}

function closedUntil(opening, today) {
	if (!opening) return "Closed on every day in Opening hours";
	const { date, time } = opening;
	if (date === today) return `Closed until ${time}`;
	if (date === addDays(today, 1)) return `Closed until ${time} tomorrow`;
	return `Closed until ${time} on ${formatDate(date, "dddd D MMMM")}`;
}
