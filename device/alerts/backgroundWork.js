import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { answerServiceRestart, startService, stopService } from "./foregroundService.js";

const HAS_SERVICE = Platform.OS === "android";

const BACKSTOP_TASK = "order-backstop";
const BACKSTOP_MINUTES = 15;

export const backgroundWork = {
	/** Whether the order watch and the speaker go on once the app has left the screen. */
	keepsWatching: HAS_SERVICE,

	define({ onBackstop, onServiceRestart }) {
		defineTask(BACKSTOP_TASK, async () => {
			await onBackstop();
			return BackgroundTaskResult.Success;
		});
		if (HAS_SERVICE) answerServiceRestart(onServiceRestart);
	},

	/** Starts whatever is not running. Call it only while the app is in front. */
	async start() {
		await Promise.all([
			HAS_SERVICE && startService(),
			registerTaskAsync(BACKSTOP_TASK, { minimumInterval: BACKSTOP_MINUTES }),
		]);
	},

	async stop() {
		await stopService();
		await unregisterTaskAsync(BACKSTOP_TASK);
	},
};
