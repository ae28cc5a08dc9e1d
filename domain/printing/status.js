/** Each status that a printer can have and each reason why a job can fail, in words for staff. */
export const PRINT_STATUSES = {
	ready: { label: "Ready" },
	paperLow: { label: "Paper low", advice: "Have a new roll ready." },
	outOfPaper: { label: "Out of paper", advice: "Put in a new roll." },
	coverOpen: { label: "Cover open", advice: "Close the printer’s cover." },
	printerError: {
		label: "Printer error",
		advice: "Clear any jam, then switch the printer off and on.",
	},
	unreachable: { label: "Printer offline", advice: "Check that the printer is on and connected." },
	noAnswer: { label: "Not answering", advice: "Switch the printer off and on." },
	notAPrinter: {
		label: "Not a printer",
		advice: "This device takes no tickets. Delete it and scan again.",
	},
	bluetoothOff: { label: "Bluetooth is off", advice: "Turn on Bluetooth in system settings." },
	bluetoothRefused: {
		label: "Bluetooth not allowed",
		advice: "In system settings, allow Passbell to use Bluetooth or nearby devices.",
	},
	bluetoothMissing: {
		label: "No Bluetooth",
		advice: "This tablet has no Bluetooth Low Energy. Use a network printer.",
	},
	locationOff: {
		label: "Location is off",
		advice: "This Android version finds Bluetooth devices only while Location is on.",
	},
	scanFailed: { label: "Couldn’t scan", advice: "Turn Bluetooth off and on, then try again." },
	printerDeleted: { label: "Printer deleted", advice: "Choose another printer." },
	tabletError: {
		label: "Tablet error",
		advice: "Check this tablet’s connection and free storage.",
	},
};

export function canPrintWith(status) {
	return status === "ready" || status === "paperLow";
}

// A printer answers each question with one byte, whose fixed bits tell it from flow control.
const isStatusByte = (byte) => (byte & 0x93) === 0x12;

/** Answered at once, even by a printer that has stopped. */
export const WHY_STOPPED = { bytes: Uint8Array.of(0x10, 0x04, 2), isAnswer: isStatusByte };
export const PAPER_LEVEL = { bytes: Uint8Array.of(0x10, 0x04, 4), isAnswer: isStatusByte };

/** Answered only when everything sent before it has been printed. */
export const FINISHED = {
	bytes: Uint8Array.of(0x1d, 0x72, 1),
	isAnswer: (byte) => (byte & 0x90) === 0,
};

/** The fault in an answer to WHY_STOPPED, or null. */
export function faultIn(answer) {
	if (answer & 0x04) return "coverOpen";
	if (answer & 0x20) return "outOfPaper";
	return answer & 0x40 ? "printerError" : null;
}

/** The status in an answer to PAPER_LEVEL. */
export function paperStatusIn(answer) {
	if (answer & 0x60) return "outOfPaper";
	return answer & 0x0c ? "paperLow" : "ready";
}

/** Whether an answer to FINISHED says that the roll ended. */
export function saysPaperEnded(answer) {
	return (answer & 0x0c) === 0x0c;
}
