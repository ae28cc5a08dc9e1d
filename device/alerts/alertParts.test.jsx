import {
	audioSystem,
	notificationSystem as system,
	serviceSystem,
} from "../../dev/testing/native/index.js";
import { MINUTE, SECOND } from "@passbell/domain/time.js";
import { registerTaskAsync } from "expo-background-task";
import {
	addNotificationResponseReceivedListener,
	AndroidAudioUsage,
	AndroidImportance,
	requestPermissionsAsync,
} from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { AppRegistry, NativeModules, Platform } from "react-native";
import appConfig from "../../app.json";
import { NOT_WATCHING, TEST_ALERT } from "../../services/alerts/messages.js";
import { alertParts } from "./index.js";

const { backgroundWork, doNotDisturb, notifications, speaker } = alertParts;
const isAndroid = Platform.OS === "android";

beforeEach(() => {
	jest.clearAllMocks();
	jest.useFakeTimers();
});

afterEach(() => {
	jest.useRealTimers();
});

describe("notifications", () => {
	beforeEach(notifications.prepare);

	test("a new order sounds as an alarm, on a channel of the highest importance", async () => {
		await notifications.show(TEST_ALERT);

		const { content, trigger } = system.shown.get(TEST_ALERT.id);
		expect(system.channels.get(trigger.channelId)).toMatchObject({
			importance: AndroidImportance.MAX,
			audioAttributes: { usage: AndroidAudioUsage.ALARM },
			sound: content.sound,
		});
	});

	test("the build bundles every channel's sound", () => {
		const [, { sounds }] = appConfig.expo.plugins.find(([name]) => name === "expo-notifications");

		const used = [...system.channels.values()].map(({ sound }) => `./assets/sounds/${sound}`);

		expect(used.sort()).toEqual(sounds);
	});

	test("a repeat is left with the system", async () => {
		await notifications.repeat(NOT_WATCHING, MINUTE);

		const { trigger } = system.scheduled.get(NOT_WATCHING.id);
		expect(trigger).toMatchObject({ seconds: 60, repeats: true });
	});

	test("a tap reaches the running app with its order", () => {
		const listener = jest.fn();
		notifications.onTap(listener);
		const [respond] = addNotificationResponseReceivedListener.mock.lastCall;

		respond({ notification: { request: { content: { data: { orderId: "41" } } } } });

		expect(listener).toHaveBeenCalledWith({ orderId: "41" });
	});

	test("they are on once permission is granted", async () => {
		expect(await notifications.areOn()).toBe(true);
	});

	test("they are off when permission is refused", async () => {
		system.permission.status = "denied";

		expect(await notifications.areOn()).toBe(false);
	});

	test.each([
		["blocked", { importance: AndroidImportance.NONE }],
		["muted", { importance: AndroidImportance.LOW }],
		["given no sound", { sound: null }],
	])("they are off when the order channel is %s", async (_how, change) => {
		Object.assign(system.channels.get("new-orders"), change);

		expect(await notifications.areOn()).toBe(false);
	});

	test("they are off when an iPad allows them no sound", async () => {
		system.channels.clear();
		system.permission.ios = { allowsSound: false };

		expect(await notifications.areOn()).toBe(false);
	});

	test("permission that is already granted is not asked again", async () => {
		await notifications.askPermission();

		expect(requestPermissionsAsync).not.toHaveBeenCalled();
	});
});

test.each([
	["off", { interruptionFilter: 1 }, false],
	["set to priority only", { interruptionFilter: 2 }, true],
	["set to total silence", { interruptionFilter: 3 }, true],
	["set to alarms only", { interruptionFilter: 4 }, true],
	["unknown to Android", { interruptionFilter: 0 }, false],
	["hidden by an iPad", undefined, false],
])("Do Not Disturb is read when it is %s", async (_setting, android, isOn) => {
	system.permission.android = android;

	expect(await doNotDisturb.isOn()).toBe(isOn);
});

describe("after an audio error", () => {
	beforeEach(() => {
		jest.spyOn(console, "warn").mockImplementationOnce(() => {});
	});

	test.each([
		["the bell", () => speaker.setRinging(true)],
		["a single sound", () => speaker.playOnce("warning")],
	])("%s plays again within seconds", async (_sound, play) => {
		await play();

		audioSystem.failPlayback();
		jest.advanceTimersByTime(2 * SECOND);

		expect(audioSystem.isSounding()).toBe(true);
	});

	test("a bell that was stopped meanwhile stays silent", async () => {
		await speaker.setRinging(true);
		audioSystem.failPlayback();

		await speaker.setRinging(false);
		jest.advanceTimersByTime(2 * SECOND);

		expect(audioSystem.isSounding()).toBe(false);
	});
});

describe("when an iPad's interruption ends", () => {
	beforeEach(() => speaker.setRinging(true));

	test("the bell rings on for an order that still waits", () => {
		const endInterruption = audioSystem.interrupt();

		endInterruption();

		expect(audioSystem.isSounding()).toBe(true);
	});

	test("a bell that was stopped meanwhile stays silent", async () => {
		const endInterruption = audioSystem.interrupt();

		await speaker.setRinging(false);
		endInterruption();

		expect(audioSystem.isSounding()).toBe(false);
	});
});

describe("background work", () => {
	const service = NativeModules.RNBackgroundActions;

	beforeEach(() => backgroundWork.define({}));
	afterEach(backgroundWork.stop);

	test("schedules the task that it defined, as often as the system allows", async () => {
		await backgroundWork.start();

		const [taskName] = defineTask.mock.lastCall;
		expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
	});

	test("runs one service on Android and none on an iPad, however often it starts", async () => {
		await backgroundWork.start();
		await backgroundWork.start();

		expect(service.start).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
	});

	if (isAndroid) {
		async function startRefused(how) {
			serviceSystem.refuses = how;
			const starting = Promise.allSettled([backgroundWork.start()]);
			await jest.advanceTimersByTimeAsync(10 * SECOND);
			serviceSystem.refuses = null;
			return (await starting)[0];
		}

		describe.each(["aloud", "silently"])("when Android refuses the service %s", (how) => {
			test("the start fails", async () => {
				expect(await startRefused(how)).toMatchObject({ status: "rejected" });
			});

			test("the backstop is scheduled all the same", async () => {
				await startRefused(how);

				expect(registerTaskAsync).toHaveBeenCalled();
			});

			test("the next start brings it up", async () => {
				await startRefused(how);

				await backgroundWork.start();

				expect(serviceSystem.isUp).toBe(true);
			});
		});

		test("a service that Android stopped is started again", async () => {
			await backgroundWork.start();
			serviceSystem.stopService();

			await backgroundWork.start();

			expect(serviceSystem.isUp).toBe(true);
		});

		test("a fresh run knows the task of a service from a later sign-in", async () => {
			const knownAtLaunch = AppRegistry.registerHeadlessTask.mock.calls.map(
				([taskName]) => taskName,
			);

			await backgroundWork.start();
			await backgroundWork.stop();
			await backgroundWork.start();

			expect(knownAtLaunch).toContain(service.start.mock.lastCall[0].taskName);
		});
	}
});
