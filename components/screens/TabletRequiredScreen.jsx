import { EmptyState } from "../ui/index.js";

export default function TabletRequiredScreen() {
	return (
		<EmptyState
			icon="tablet-landscape-outline"
			title="Tablet required"
			message="Passbell needs a screen of 7 inches or more. On a tablet, turn it sideways or leave split view."
		/>
	);
}
