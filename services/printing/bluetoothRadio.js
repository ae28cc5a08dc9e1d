import { PrinterFault } from "./PrinterFault.js";

const RADIO_FAULTS = {
	PoweredOn: null,
	PoweredOff: "bluetoothOff",
	Unauthorized: "bluetoothRefused",
	Unsupported: "bluetoothMissing",
};

/**
 * Calls `listener` with the radio's fault, or null when it is on, now and at each change. The
 * states between are left out: an iPad reports "Unknown" until its prompt has been answered.
 */
export function watchRadio(manager, listener) {
	return manager.onStateChange((state) => {
		if (state in RADIO_FAULTS) listener(RADIO_FAULTS[state]);
	}, true);
}

export function requireRadio(manager) {
	return new Promise((resolve, reject) => {
		const subscription = watchRadio(manager, (fault) => {
			subscription.remove();
			if (fault) reject(new PrinterFault(fault));
			else resolve();
		});
	});
}
