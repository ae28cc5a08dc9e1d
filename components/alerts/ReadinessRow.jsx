import { View } from "react-native";
import { Chip, ListRow } from "../ui/index.js";

/** One thing that a service depends on. The button in `fix` shows when needed. */
export default function ReadinessRow({ isReady, title, fix, ...rowProps }) {
	const tone = isReady ? "success" : "danger";
	const chip = <Chip label={isReady ? "Ready" : "Needs attention"} tone={tone} />;

	return (
		<View role="group" aria-label={`${title} check`}>
			<ListRow title={title} tone={tone} chip={chip} {...rowProps}>
				{!isReady && fix}
			</ListRow>
		</View>
	);
}
