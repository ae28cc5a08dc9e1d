import { isPartReady, itemsLeftToMake } from "@passbell/domain/changes/partReady.js";
import { dishWords } from "../../constants/changeWords.js";
import { dotted } from "../../constants/wording.js";
import { Banner } from "../ui/index.js";

export default function PartReadyBanner({ order }) {
	if (!isPartReady(order)) return null;
	const left = dotted(...itemsLeftToMake(order).map(dishWords)) || "nothing";

	return <Banner inset icon="add" message={`Was ready. Still to make: ${left}`} />;
}
