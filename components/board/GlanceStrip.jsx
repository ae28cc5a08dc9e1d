import {
	useAveragePrepMinutes,
	useLateOrderCount,
	useNewOrderCount,
} from "../../hooks/useBoard.js";
import { useIsShort } from "../../hooks/useTheme.js";
import { Figure, Row } from "../ui/index.js";

/** The whole restaurant's figures, whatever the filters hide. */
export default function GlanceStrip() {
	const newCount = useNewOrderCount();
	const prepMinutes = useAveragePrepMinutes();
	const lateCount = useLateOrderCount();
	const isShort = useIsShort();

	return (
		<Row gap="xl">
			<Figure small={isShort} label="New" value={newCount} tone={newCount > 0 ? "brand" : "text"} />
			<Figure
				small={isShort}
				label="Avg prep"
				value={prepMinutes === null ? "—" : `${prepMinutes} min`}
			/>
			<Figure
				small={isShort}
				label="Late"
				value={lateCount}
				tone={lateCount > 0 ? "danger" : "text"}
			/>
		</Row>
	);
}
