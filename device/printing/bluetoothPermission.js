import { PermissionsAndroid, Platform } from "react-native";

const ANDROID_12 = 31;

/** An iPad asks by itself at the first use, and reports a refusal as the radio's state. */
export async function askBluetoothPermission() {
	if (Platform.OS !== "android") return true;
	const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
		PermissionsAndroid.PERMISSIONS;
	const needed =
		Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
	const answers = await PermissionsAndroid.requestMultiple(needed);
	return needed.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}
