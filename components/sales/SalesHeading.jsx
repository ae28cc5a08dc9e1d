import { formatDate } from "@passbell/domain/time.js";
import { Heading } from "../ui/index.js";
import UpdatedChip from "./UpdatedChip.jsx";

/** The dates are the summary's own, so they stay true when it is an earlier day's copy. */
export default function SalesHeading({ summary, updatedAt, isStale }) {
	if (!summary) return <Heading title="Sales" />;

	return (
		<Heading title="Sales" detail={periodLabel(summary)}>
			<UpdatedChip updatedAt={updatedAt} isStale={isStale} />
		</Heading>
	);
}

/** "Friday 8 January", "2 – 8 January" or "10 December – 8 January". */
function periodLabel({ from, to }) {
	if (from === to) return formatDate(to, "dddd D MMMM");
	const isOneMonth = formatDate(from, "M") === formatDate(to, "M");
	return `${formatDate(from, isOneMonth ? "D" : "D MMMM")} – ${formatDate(to, "D MMMM")}`;
}
