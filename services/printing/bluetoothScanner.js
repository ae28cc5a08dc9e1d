import { watchRadio } from "./bluetoothRadio.js";

/** By react-native-ble-plx's error code. */
const SCAN_FAULTS = { 101: "bluetoothRefused", 102: "bluetoothOff", 601: "locationOff" };

/** @param askPermission resolves to whether the system lets the app scan */
export function createBluetoothScanner({ getManager, askPermission, log }) {
	/**
	 * Looks for devices until the returned function is called, and carries on by itself when
	 * Bluetooth is switched on. Nothing else in the app asks for the permission.
	 *
	 * @param {(device: {btAddress: string, name: string}) => void} listeners.onFound
	 * @param {(status: string | null) => void} listeners.onFault null once a fault has passed
	 */
	return function scan({ onFound, onFault }) {
		let radio;
		let isStopped = false;

		function fail(error) {
			log.warn("Bluetooth scan failed", error);
			onFault(SCAN_FAULTS[error.errorCode] ?? "scanFailed");
		}

		function handleResult(error, device) {
			if (error) return fail(error);
			// Printers give their name; what doesn't is a beacon or someone's phone.
			const name = device.localName ?? device.name;
			if (name) onFound({ btAddress: device.id, name });
		}

		async function followRadio(fault) {
			onFault(fault);
			await getManager().stopDeviceScan();
			if (!fault && !isStopped) await getManager().startDeviceScan(null, null, handleResult);
		}

		async function start() {
			if (!(await askPermission())) return onFault("bluetoothRefused");
			if (!isStopped) radio = watchRadio(getManager(), (fault) => followRadio(fault).catch(fail));
		}

		start().catch(fail);

		return function stop() {
			isStopped = true;
			if (!radio) return;
			radio.remove();
			getManager()
				.stopDeviceScan()
				.catch((error) => log.warn("Bluetooth scan not stopped", error));
		};
	};
}
