import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

export function useIsKeyboardUp() {
	const [isUp, setIsUp] = useState(() => Keyboard.isVisible());

	useEffect(() => {
		const subscriptions = [
			Keyboard.addListener("keyboardDidShow", () => setIsUp(true)),
			Keyboard.addListener("keyboardDidHide", () => setIsUp(false)),
		];
		return () => subscriptions.forEach((subscription) => subscription.remove());
	}, []);

	return isUp;
}
