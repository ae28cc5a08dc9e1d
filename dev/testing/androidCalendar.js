// The native side of the community date picker on Android. Import it before the picker, which
// looks its modules up as it loads.
import { NativeModules } from "react-native";

const MODULES = [
	"RNCDatePicker",
	"RNCTimePicker",
	"RNCMaterialDatePicker",
	"RNCMaterialTimePicker",
];

let dialog;

for (const name of MODULES) {
	NativeModules[name] = {
		open: (options) => new Promise((resolve) => (dialog = { ...options, resolve })),
		dismiss: async () => true,
	};
}

export const androidCalendar = {
	shown: () => new Date(dialog.value),
	latest: () => new Date(dialog.maximumDate),
	choose: (day) => dialog.resolve({ action: "dateSetAction", timestamp: day.getTime() }),
};
