// The part of expo-notifications that device/ calls, with the system's side in `system`.

export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, MAX: 7 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: "timeInterval" };

export const system = {
	reset() {
		system.permission = { status: "granted", granted: true, canAskAgain: true };
		system.channels = new Map();
		system.shown = new Map();
		/** A foreground service's notification is listed with the rest, but cannot be dismissed. */
		system.ofServices = [];
		system.scheduled = new Map();
		system.lastResponse = null;
	},

	launchAppFrom(request) {
		system.shown.delete(request.identifier);
		system.lastResponse = { notification: { request } };
	},
};

export const setNotificationHandler = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const getPermissionsAsync = async () => system.permission;
export const setNotificationChannelAsync = async (id, channel) => system.channels.set(id, channel);
export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;
export const dismissNotificationAsync = async (id) => system.shown.delete(id);
export const dismissAllNotificationsAsync = async () => system.shown.clear();
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.scheduled.clear();
export const getLastNotificationResponse = () => system.lastResponse;

export async function scheduleNotificationAsync(request) {
	(request.trigger.type ? system.scheduled : system.shown).set(request.identifier, request);
}

export async function getPresentedNotificationsAsync() {
	return [...system.shown.values(), ...system.ofServices].map((request) => ({ request }));
}

export function clearLastNotificationResponse() {
	system.lastResponse = null;
}
