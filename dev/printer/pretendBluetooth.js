import { fromByteArray, toByteArray } from "base64-js";
import { EventEmitter } from "eventemitter3";
import { createStore } from "zustand/vanilla";
import { createBluetoothScanner } from "../../services/printing/bluetoothScanner.js";
import { createBluetoothTransport } from "../../services/printing/bluetoothTransport.js";

export const BLUETOOTH_PRINTER = { id: "66:22:A4:10:5C:3E", name: "PT-210" };

const NAMELESS_BEACON = { id: "5A:01:77:C2:90:0B", name: null };
const MTU = 23;

const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;

/**
 * The app's own Bluetooth transport and scanner, on a stand-in for react-native-ble-plx that has
 * one printer in range. Like many, it has the smallest MTU and three characteristics that print.
 *
 * @param openPrinter `open` of any transport, bound to the printer behind the radio
 */
export function createPretendBluetooth({ openPrinter, clock, log }) {
	const radio = createStore(() => ({
		state: "PoweredOn",
		isAllowed: true,
		timesAsked: 0,
		isScanning: false,
		acknowledgesWrites: true,
	}));
	const manager = createManager(radio, openPrinter);
	const getManager = () => manager;

	async function askPermission() {
		radio.setState(({ timesAsked }) => ({ timesAsked: timesAsked + 1 }));
		return radio.getState().isAllowed;
	}

	return {
		radio,
		transport: createBluetoothTransport({ getManager, clock }),
		scan: createBluetoothScanner({ getManager, askPermission, log }),
	};
}

function createManager(radio, openPrinter) {
	let connection;

	return {
		onStateChange(listener) {
			Promise.resolve(radio.getState().state).then(listener);
			return {
				remove: radio.subscribe(({ state }, last) => state === last.state || listener(state)),
			};
		},

		async startDeviceScan(_services, _options, listener) {
			radio.setState({ isScanning: true });
			for (const device of [BLUETOOTH_PRINTER, NAMELESS_BEACON, BLUETOOTH_PRINTER]) {
				listener(null, device);
			}
		},
		stopDeviceScan: async () => radio.setState({ isScanning: false }),

		async connectToDevice() {
			const events = new EventEmitter();
			await new Promise((resolve, reject) => {
				events.once("lost", reject);
				connection = openPrinter({
					onData: (bytes) => events.emit("notified", null, { value: fromByteArray(bytes) }),
					onLost: () => events.emit("lost", new Error("The device was disconnected")),
				});
				connection.ready.then(resolve);
			});
			return connectedDevice(connection, events, radio.getState());
		},
		cancelDeviceConnection: async () => connection?.close(),
	};
}

function connectedDevice(connection, events, { acknowledgesWrites }) {
	// What doesn't fit in one packet is lost.
	const print = (value) => connection.write(toByteArray(value).slice(0, MTU - 3));
	const inlet = (short) => ({
		uuid: uuid(short),
		isWritableWithResponse: acknowledgesWrites,
		isWritableWithoutResponse: !acknowledgesWrites,
		[acknowledgesWrites ? "writeWithResponse" : "writeWithoutResponse"]: print,
	});
	const outlet = {
		uuid: uuid("2af0"),
		isNotifiable: true,
		monitor: (listener) => events.on("notified", listener),
	};
	const service = (short, characteristics) => ({
		uuid: uuid(short),
		characteristics: async () =>
			characteristics.map((own) => ({ ...own, serviceUUID: uuid(short) })),
	});

	return {
		discoverAllServicesAndCharacteristics: async () => ({ mtu: MTU }),
		services: async () => [
			service("1800", [{ uuid: uuid("2a00"), isWritableWithResponse: true }]),
			service("fee7", [inlet("fec7")]),
			service("ff00", [inlet("ff02")]),
			service("18f0", [outlet, inlet("2af1")]),
		],
		onDisconnected(listener) {
			events.on("lost", listener);
			return { remove: () => events.off("lost", listener) };
		},
	};
}
