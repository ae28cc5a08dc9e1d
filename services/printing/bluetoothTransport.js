import { SECOND } from "@passbell/domain/time.js";
import { fromByteArray, toByteArray } from "base64-js";
import { wait } from "../wait.js";
import { requireRadio } from "./bluetoothRadio.js";
import { PrinterFault } from "./PrinterFault.js";

// Cheap printers drop what doesn't fit their buffer, whatever packet size they agreed to.
const MAX_CHUNK = 100;
const PACKET_HEADER = 3;
const SMALLEST_MTU = 23;

// An acknowledged write takes two turns of the radio, which may come 60 ms apart.
const SLOWEST_WRITE = 120;

// For writes that are not acknowledged, which may still be on their way when the call returns.
const PAUSE_BETWEEN_CHUNKS = 20;
const PAUSE_BEFORE_CLOSING = 500;

/** The characteristics that printers are known to take tickets on, the most usual first. */
const KNOWN_INLETS = [
	"00002af1-0000-1000-8000-00805f9b34fb",
	"0000ff02-0000-1000-8000-00805f9b34fb",
	"49535343-8841-43f4-a8d4-ecbe34729bb3",
	"bef8d6c9-9c21-4c9e-b632-bd58c1009f9f",
];

// Bluetooth's own services, where a ticket would overwrite something like the device's name.
const STANDARD_SERVICE = /^000018[0-5]/;

/** @param getManager gives react-native-ble-plx's BleManager */
export function createBluetoothTransport({ getManager, clock }) {
	function open({ btAddress }, { onData, onLost }) {
		const manager = getManager();
		let disconnections, inlet, chunkSize;
		let isClosed = false;

		async function connect() {
			await requireRadio(manager);
			if (isClosed) return;
			const options = { requestMTU: MAX_CHUNK + PACKET_HEADER };
			const device = await manager.connectToDevice(btAddress, options);
			disconnections = device.onDisconnected((error) => onLost(error ?? new Error("Disconnected")));
			const { mtu } = await device.discoverAllServicesAndCharacteristics();
			chunkSize = Math.min((mtu ?? SMALLEST_MTU) - PACKET_HEADER, MAX_CHUNK);

			const characteristics = await characteristicsOf(device);
			inlet = inletAmong(characteristics);
			// The monitor ends with the connection. If it fails sooner, the printer just seems mute.
			outletBeside(inlet, characteristics)?.monitor((_error, changed) => {
				if (changed?.value) onData(toByteArray(changed.value));
			});
		}

		async function writeChunk(chunk) {
			if (inlet.isWritableWithResponse) return inlet.writeWithResponse(fromByteArray(chunk));
			await inlet.writeWithoutResponse(fromByteArray(chunk));
			await wait(clock, PAUSE_BETWEEN_CHUNKS);
		}

		return {
			ready: connect(),

			async write(bytes) {
				for (let start = 0; start < bytes.length && !isClosed; start += chunkSize) {
					await writeChunk(bytes.subarray(start, start + chunkSize));
				}
			},

			async close() {
				isClosed = true;
				disconnections?.remove();
				if (inlet && !inlet.isWritableWithResponse) await wait(clock, PAUSE_BEFORE_CLOSING);
				// This also calls off an attempt that is still under way.
				await manager.cancelDeviceConnection(btAddress);
			},
		};
	}

	return {
		connectDeadline: 12 * SECOND,
		timePerByte: SLOWEST_WRITE / (SMALLEST_MTU - PACKET_HEADER),
		open,
	};
}

async function characteristicsOf(device) {
	const services = await device.services();
	const ownServices = services.filter((service) => !STANDARD_SERVICE.test(service.uuid));
	return (await Promise.all(ownServices.map((service) => service.characteristics()))).flat();
}

/** Exactly one: many printers offer several, and print whatever arrives on each. */
function inletAmong(characteristics) {
	const writable = characteristics.filter(
		(candidate) => candidate.isWritableWithResponse || candidate.isWritableWithoutResponse,
	);
	if (writable.length === 0) throw new PrinterFault("notAPrinter");
	const known = KNOWN_INLETS.flatMap((uuid) => writable.filter((inlet) => inlet.uuid === uuid));
	return known[0] ?? writable[0];
}

function outletBeside(inlet, characteristics) {
	return characteristics.find(
		({ serviceUUID, isNotifiable, isIndicatable }) =>
			serviceUUID === inlet.serviceUUID && (isNotifiable || isIndicatable),
	);
}
