import axios from "axios";
import { toByteArray } from "base64-js";
import { clock } from "../../device/clock.js";
import { createTcpTransport } from "../../services/printing/tcpTransport.js";
import { BLUETOOTH_PRINTER, createPretendBluetooth } from "../printer/pretendBluetooth.js";
import { createRelaySockets } from "./relaySockets.js";

/** The app's own transports, with the relay's virtual printers at their far end. */
export function createPrintingStandIns({ relayUrl }) {
	const tcp = createTcpTransport(createRelaySockets(relayUrl));
	const bluetooth = createPretendBluetooth({
		openPrinter: (listeners) => tcp.open({ host: BLUETOOTH_PRINTER.id }, listeners),
		clock,
		log: console,
	});

	// The relay runs the app's drawing code, which spares the browser 40 MB of Skia and fonts.
	async function drawText(request) {
		const { data: rows } = await axios.post(`${relayUrl}/printers/drawings`, request);
		return rows.map(toByteArray);
	}

	return {
		printerTransports: { tcp, bluetooth: bluetooth.transport },
		scanForPrinters: bluetooth.scan,
		drawText,
		needsLocalNetworkPermission: false,
		openAppSettings: async () => bluetooth.radio.setState({ isAllowed: true }),
	};
}
