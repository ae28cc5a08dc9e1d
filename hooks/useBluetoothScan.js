import { useEffect, useState } from "react";
import { useTablet } from "./useTablet.js";

/** Scans for as long as it is mounted. Devices keep their place, so none moves under a finger. */
export function useBluetoothScan() {
	const { scanForPrinters } = useTablet().device;
	const [devices, setDevices] = useState([]);
	const [fault, setFault] = useState(null);

	useEffect(() => {
		const onFound = (device) =>
			setDevices((found) =>
				found.some(({ btAddress }) => btAddress === device.btAddress) ? found : [...found, device],
			);
		return scanForPrinters({ onFound, onFault: setFault });
	}, [scanForPrinters]);

	return { devices, fault };
}
