import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Text from "./Text.jsx";

/** Words that a screen reader speaks as they appear, which the role alone does not make it do. */
export default function AlertText({ children, spokenAs = children, ...textProps }) {
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(spokenAs);
	}, [spokenAs]);

	return (
		<Text role="alert" aria-label={spokenAs} {...textProps}>
			{children}
		</Text>
	);
}
