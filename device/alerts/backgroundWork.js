import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppRegistry, Platform } from "react-native";
import service from "react-native-background-actions";
import { PALETTES } from "../../constants/theme.js";

const HAS_SERVICE = Platform.OS === "android";

const BACKSTOP_TASK = "order-backstop";
const BACKSTOP_MINUTES = 15;

const SERVICE_OPTIONS = {
	taskName: "order-watch",
	taskTitle: "Watching for orders",
	taskDesc: "Passbell rings and prints until you sign out.",
	taskIcon: { name: "notification_icon", type: "drawable" },
	color: PALETTES.dark.colors.brand,
	// Android ends a `dataSync` service after six hours a day.
	foregroundServiceType: ["specialUse"],
};

const MOST_SIGN_INS_IN_ONE_RUN = 100;

/**
 * Android restarts a killed service under the task name that it last had. The library numbers that
 * name at each start and registers it only then, so a fresh run must answer to all the numbers.
 */
function answerServiceRestart(onServiceRestart) {
	// React Native leaves the service up if its task rejects, and it would claim to be watching.
	const task = () => onServiceRestart().catch((error) => console.warn("Watch not resumed", error));
	for (let start = 1; start <= MOST_SIGN_INS_IN_ONE_RUN; start += 1) {
		AppRegistry.registerHeadlessTask(SERVICE_OPTIONS.taskName + start, () => task);
	}
}

/** The watch runs by itself. An unfinished task is only what keeps JavaScript's timers going. */
const untilStopped = () => new Promise(() => {});

export const backgroundWork = {
	/** Whether the order watch goes on once the app has left the screen. */
	keepsWatching: HAS_SERVICE,

	define({ onBackstop, onServiceRestart }) {
		defineTask(BACKSTOP_TASK, async () => {
			await onBackstop();
			return BackgroundTaskResult.Success;
		});
		if (HAS_SERVICE) answerServiceRestart(onServiceRestart);
	},

	async start() {
		try {
			if (HAS_SERVICE && !service.isRunning()) await service.start(untilStopped, SERVICE_OPTIONS);
		} finally {
			await registerTaskAsync(BACKSTOP_TASK, { minimumInterval: BACKSTOP_MINUTES });
		}
	},

	async stop() {
		if (service.isRunning()) await service.stop();
		await unregisterTaskAsync(BACKSTOP_TASK);
	},
};
