import { SECOND } from "@passbell/domain/time.js";
import * as Notifications from "expo-notifications";
import { openNotificationSettings } from "./systemSettings.js";

const { AndroidAudioUsage, AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

// One Android channel for each sound; app.json bundles the files. Android keeps the sound
// that a channel was first made with, so a renamed file needs a new channel id.
const CHANNELS = {
	newOrder: { id: "new-orders", name: "New orders", sound: "long_ring.wav" },
	chime: { id: "auto-accepted", name: "News that needs no answer", sound: "chime.wav" },
	cancelled: { id: "cancellations", name: "Cancelled orders", sound: "cancelled.wav" },
	warning: { id: "warnings", name: "Warnings", sound: "warning.wav" },
};

function schedule({ id, sound, isSilent, ...content }, trigger) {
	const channel = CHANNELS[sound];
	return Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { ...content, sound: isSilent ? false : channel.sound },
		trigger: { channelId: channel.id, ...trigger },
	});
}

export const notifications = {
	async prepare() {
		// Without a handler, nothing shows while the app is open.
		Notifications.setNotificationHandler({
			handleNotification: async () => ({
				shouldShowBanner: true,
				shouldShowList: true,
				shouldPlaySound: true,
				shouldSetBadge: false,
			}),
		});
		for (const { id, ...channel } of Object.values(CHANNELS)) {
			await Notifications.setNotificationChannelAsync(id, {
				...channel,
				importance: AndroidImportance.MAX,
				audioAttributes: { usage: AndroidAudioUsage.ALARM },
			});
		}
	},

	async areOn() {
		const { status, ios } = await Notifications.getPermissionsAsync();
		// Null on an iPad, which has no channels.
		const channel = await Notifications.getNotificationChannelAsync(CHANNELS.newOrder.id);
		const isMuted = channel
			? channel.importance < AndroidImportance.DEFAULT || !channel.sound
			: ios?.allowsSound === false;
		return status === "granted" && !isMuted;
	},

	async askPermission() {
		// Even a needless request pauses the app on Android, which would lock it.
		const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
		if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
	},

	openSettings: openNotificationSettings,
	show: (message) => schedule(message),
	dismiss: Notifications.dismissNotificationAsync,
	stopRepeating: Notifications.cancelScheduledNotificationAsync,

	repeat: (message, interval) =>
		schedule(message, {
			type: SchedulableTriggerInputTypes.TIME_INTERVAL,
			seconds: interval / SECOND,
			repeats: true,
		}),

	async shownIds() {
		const shown = await Notifications.getPresentedNotificationsAsync();
		return shown.map(({ request }) => request.identifier);
	},

	async clear() {
		await Notifications.cancelAllScheduledNotificationsAsync();
		await Notifications.dismissAllNotificationsAsync();
	},

	/** Calls `listener(data)` for each tap, starting with the one that launched the app. */
	onTap(listener) {
		function handle({ notification }) {
			Notifications.clearLastNotificationResponse();
			listener(notification.request.content.data ?? {});
		}
		Notifications.addNotificationResponseReceivedListener(handle);
		const launchTap = Notifications.getLastNotificationResponse();
		if (launchTap) handle(launchTap);
	},
};
