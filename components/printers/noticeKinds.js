const REPRINT = { label: "Reprint", run: ({ printing }) => printing.troubles.openList() };

export const PRINT_FAILURE_KINDS = {
	printingStopped: { tone: "danger", icon: "print", buttons: [] },
	unprinted: { tone: "danger", icon: "print", buttons: [REPRINT] },
};

/** Nothing is lost yet in these. */
export const PRINT_DELAY_KINDS = {
	printRetried: { tone: "brand", icon: "print", buttons: [REPRINT] },
	printerDown: {
		tone: "brand",
		icon: "print",
		buttons: [
			{ label: "Got it", run: ({ printing }, { id }) => printing.setup.acknowledgeOutage(id) },
		],
	},
};
