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
	wrongLanguage: {
		label: "Needs a test print",
		advice: "This is a Star printer. Test print, in Settings, sets it up.",
	},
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
