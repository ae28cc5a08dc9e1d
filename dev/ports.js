const DEFAULTS = { DEV_PORT: 8080, DEV_API_PORT: 8443, DEV_PRINTER_PORT: 9100 };

/** The ports of `npm run dev`. */
export function readPorts() {
	return {
		relayPort: portFrom("DEV_PORT"),
		apiPort: portFrom("DEV_API_PORT"),
		// The second printer plays a Bluetooth one, so nobody types its port and any will do.
		printerPorts: [portFrom("DEV_PRINTER_PORT"), 0],
	};
}

export function portInUseMessage(port) {
	const setting = Object.keys(DEFAULTS).find((name) => portFrom(name) === port);
	return `Port ${port} is in use. Stop what is using it, or set ${setting} to a free port.`;
}

function portFrom(setting) {
	const port = Number(process.env[setting] || DEFAULTS[setting]);
	if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
	throw new Error(`${setting} must be a port number from 1 to 65535`);
}
