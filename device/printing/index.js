import { Linking, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import TcpSocket from "react-native-tcp-socket";
import { createBluetoothScanner } from "../../services/printing/bluetoothScanner.js";
import { createBluetoothTransport } from "../../services/printing/bluetoothTransport.js";
import { createTcpTransport } from "../../services/printing/tcpTransport.js";
import { clock } from "../clock.js";
import { askBluetoothPermission } from "./bluetoothPermission.js";
import { drawText } from "./drawText.js";

// Making the manager is what brings up an iPad's prompt. After that, `new` gives the same one.
const getManager = () => new BleManager();

export const printingParts = {
	printerTransports: {
		tcp: createTcpTransport(TcpSocket),
		bluetooth: createBluetoothTransport({ getManager, clock }),
	},
	scanForPrinters: createBluetoothScanner({
		getManager,
		askPermission: askBluetoothPermission,
		log: console,
	}),
	drawText,
	needsLocalNetworkPermission: Platform.OS === "ios",
	openAppSettings: () => Linking.openSettings(),
};
