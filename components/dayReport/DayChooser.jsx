import { useBusinessDay } from "../../hooks/useWorkspace.js";
import { DayStepper } from "../days/index.js";

/** To `date` and `onChange`, null means today, which then moves on when the day ends. */
export default function DayChooser({ date: shownDate, onChange }) {
	const today = useBusinessDay().date;
	const date = shownDate ?? today;
	const choose = (chosen) => onChange(chosen < today ? chosen : null);

	return <DayStepper isShort date={date} today={today} lastDate={today} onChange={choose} />;
}
