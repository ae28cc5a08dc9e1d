// Android's foreground service, which keeps the app running once it has left the screen.
import { SECOND } from "@passbell/domain/time.js";
import { getPresentedNotificationsAsync } from "expo-notifications";
import { AppRegistry } from "react-native";
import service from "react-native-background-actions";
import { PALETTES } from "../../constants/theme.js";
import { clock } from "../clock.js";

const OPTIONS = {
	taskName: "order-watch",
	taskTitle: "Watching for orders",
	taskDesc: "Passbell rings and prints until you sign out.",
	taskIcon: { name: "notification_icon", type: "drawable" },
	color: PALETTES.dark.colors.brand,
	// Android ends a `dataSync` service after six hours a day.
	foregroundServiceType: ["specialUse"],
};

const MOST_STARTS_IN_ONE_RUN = 1000;
const REFUSED_AFTER = 10 * SECOND;

/**
 * Android restarts a killed service under the task name that it last had. The library numbers that
 * name at each start and registers it only then, so a fresh run must answer to all the numbers.
 */
export function answerServiceRestart(onServiceRestart) {
	// React Native leaves the service up if its task rejects, and it would claim to be watching.
	const task = () => onServiceRestart().catch((error) => console.warn("Watch not resumed", error));
	for (let start = 1; start <= MOST_STARTS_IN_ONE_RUN; start += 1) {
		AppRegistry.registerHeadlessTask(OPTIONS.taskName + start, () => task);
	}
}

/** Resolves once the service is up, and rejects if Android refuses it. */
export async function startService() {
	if (await isUp()) return;
	await stopService();
	await launch();
}

export async function stopService() {
	if (service.isRunning()) await service.stop();
}

/** `isRunning()` stays true when Android stops the service, but its notification goes with it. */
async function isUp() {
	if (!service.isRunning()) return false;
	const shown = await getPresentedNotificationsAsync();
	return shown.some(({ request }) => request.content.title === OPTIONS.taskTitle);
}

/** `start()` resolves before Android has decided. A refusal shows as a task that never begins. */
function launch() {
	let cancelDeadline;
	return new Promise((resolve, reject) => {
		const refuse = () => reject(new Error("Android did not start the service"));
		cancelDeadline = clock.after(REFUSED_AFTER, refuse);

		function task() {
			resolve();
			// The watch runs by itself. An unfinished task is only what keeps JavaScript's timers going.
			return new Promise(() => {});
		}
		service.start(task, OPTIONS).catch(reject);
	}).finally(cancelDeadline);
}
