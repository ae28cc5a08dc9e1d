// The native half of react-native-background-actions, with Android's side in `system`.
import { AppRegistry } from "react-native";
import { system as notificationSystem } from "./expoNotifications.js";

// How expo-notifications names a notification that it did not post.
const NOTIFICATION_ID = "expo-notifications://foreign_notifications?id=92901";

export const system = {
	reset() {
		system.isUp = false;
		/** "aloud" rejects the call. "silently" takes it, and the service then stops itself. */
		system.refuses = null;
	},

	/** JavaScript is told nothing. */
	stopService() {
		system.isUp = false;
		notificationSystem.ofServices = [];
	},
};

export const nativeModule = {
	start: jest.fn(async ({ taskName, taskTitle }) => {
		system.stopService();
		if (system.refuses === "aloud") throw new Error("startForegroundService() not allowed");
		if (system.refuses === "silently") return;

		system.isUp = true;
		notificationSystem.ofServices = [
			{ identifier: NOTIFICATION_ID, content: { title: taskTitle } },
		];
		const taskProviders = new Map(AppRegistry.registerHeadlessTask.mock.calls);
		const task = taskProviders.get(taskName)();
		task();
	}),

	stop: async () => system.stopService(),
	addListener() {},
	removeListeners() {},
};
