import { View } from "react-native";
import { Chip, ListRow } from "../ui/index.js";

/** One thing that a service depends on. Its child, the button that fixes it, shows when needed. */
export default function ReadinessRow({ isReady, title, children, ...rowProps }) {
	const tone = isReady ? "success" : "danger";
	const chip = <Chip label={isReady ? "Ready" : "Needs attention"} tone={tone} />;

	return (
		<View role="group" aria-label={`${title} check`}>
			<ListRow title={title} tone={tone} chip={chip} {...rowProps}>
				{!isReady && children}
			</ListRow>
		</View>
	);
}
