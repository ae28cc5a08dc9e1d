import { memo } from "react";
import { View } from "react-native";
import Text from "./Text.jsx";

/** A number to take in at a glance, over its name. */
function Figure({ value, label, tone = "text", small = false }) {
	return (
		<View accessible aria-label={`${label}: ${value}`}>
			<Text tight={small} size={small ? "lg" : "xl"} weight="bold" tone={tone}>
				{value}
			</Text>
			<Text size="xs" tone="muted">
				{label}
			</Text>
		</View>
	);
}

export default memo(Figure);
