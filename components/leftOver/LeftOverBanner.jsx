import { MAX_FINISHED_TOGETHER } from "@passbell/domain/orders/finishing.js";
import { useState } from "react";
import { counted } from "../../constants/wording.js";
import { useLeftOverIds } from "../../hooks/useBoard.js";
import { Status } from "../ui/index.js";
import FinishDialog from "./FinishDialog.jsx";

/** Appears while orders from an earlier day are still open. */
export default function LeftOverBanner() {
	const ids = useLeftOverIds();
	// Fixed when the dialog opens, so that no row joins or moves while staff go through them.
	const [listedIds, setListedIds] = useState(null);

	return (
		<>
			{ids.length > 0 && (
				<Status
					icon="moon"
					message={`${counted(ids.length, "order")} still open from an earlier day`}
					action="Finish…"
					onPress={() => setListedIds(ids.slice(0, MAX_FINISHED_TOGETHER))}
				/>
			)}
			{listedIds && <FinishDialog orderIds={listedIds} onClose={() => setListedIds(null)} />}
		</>
	);
}
