import { useEffect, useEffectEvent } from "react";
import { useTablet } from "./useTablet.js";

/** Takes over Android's back button while mounted. The latest component to mount gets the press. */
export function useBackButton(onPress) {
	const { backButton } = useTablet().device;
	const handlePress = useEffectEvent(onPress);

	useEffect(() => {
		const subscription = backButton.addEventListener("hardwareBackPress", () => {
			handlePress();
			return true;
		});
		return () => subscription.remove();
	}, [backButton]);
}
