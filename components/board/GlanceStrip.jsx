import {
	useAveragePrepMinutes,
	useLateOrderCount,
	useNewOrderCount,
} from "../../hooks/useBoard.js";
import { Figure, Row } from "../ui/index.js";

/** The whole restaurant's figures, whatever the filters hide. */
export default function GlanceStrip({ gap }) {
	const newCount = useNewOrderCount();
	const prepMinutes = useAveragePrepMinutes();
	const lateCount = useLateOrderCount();

	return (
		<Row gap={gap}>
			<Figure label="New" value={newCount} tone={newCount > 0 ? "brand" : "text"} />
			<Figure label="Avg prep" value={prepMinutes === null ? "—" : `${prepMinutes} min`} />
			<Figure label="Late" value={lateCount} tone={lateCount > 0 ? "danger" : "text"} />
		</Row>
	);
}
