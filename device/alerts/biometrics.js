import { authenticateAsync, cancelAuthenticate, isEnrolledAsync } from "expo-local-authentication";
import { Platform } from "react-native";

export const biometrics = {
	isEnrolled: isEnrolledAsync,

	/** The prompt also takes the tablet's own PIN, since a sensor may not read a wet finger. */
	async authenticate(promptMessage) {
		// A prompt that was left open by a swipe-away would block every later one.
		if (Platform.OS === "android") await cancelAuthenticate();
		const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
		return success;
	},
};
