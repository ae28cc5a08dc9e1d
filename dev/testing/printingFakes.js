import { createPretendBluetooth } from "../printer/pretendBluetooth.js";
import { createPrinterModel } from "../printer/printerModel.js";

/**
 * The printing parts of a test tablet. Every host has a printer, `printerAt(host)`, which records
 * what it is sent and can be set to fail. `printerAt("bluetooth")` is the one in Bluetooth range.
 * To give tablets the same printers, hand one set of these to each as its `parts`.
 */
export function createPrintingFakes(clock) {
	const printers = new Map();

	function printerAt(host) {
		if (!printers.has(host)) printers.set(host, { ...createPrinterModel(), connections: [] });
		return printers.get(host);
	}

	function open({ host }, { onData, onLost }) {
		const printer = printerAt(host);
		const connection = { openedAt: clock.now(), writes: [] };
		const session = printer.connect(onData, { isOnNetwork: host !== "bluetooth" });
		printer.connections.push(connection);
		return {
			ready: new Promise((resolve) =>
				printer.getState().isUnplugged ? onLost(new Error("No route to host")) : resolve(),
			),
			async write(bytes) {
				connection.writes.push(bytes);
				session.receive(bytes);
			},
			close: async () => session.end(),
		};
	}

	const bluetooth = createPretendBluetooth({
		openPrinter: (listeners) => open({ host: "bluetooth" }, listeners),
		clock,
		log: console,
	});

	return {
		printerTransports: {
			tcp: { connectDeadline: 5000, timePerByte: 0, open },
			bluetooth: bluetooth.transport,
		},
		scanForPrinters: bluetooth.scan,
		drawText: drawBar,
		needsLocalNetworkPermission: false,
		openAppSettings: async () => bluetooth.radio.setState({ isAllowed: true }),
		bluetoothRadio: bluetooth.radio,
		printerAt,
	};
}

/** Skia takes a second to load. A test that looks at letters hands in dev/printer/drawText.js. */
async function drawBar({ letterSize }) {
	return Array.from({ length: letterSize.height }, () => new Uint8Array(letterSize.width).fill(1));
}
