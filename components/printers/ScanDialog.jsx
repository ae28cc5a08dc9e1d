import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { useState } from "react";
import { ActivityIndicator, ScrollView } from "react-native";
import { useAction } from "../../hooks/useAction.js";
import { useBluetoothScan } from "../../hooks/useBluetoothScan.js";
import { usePrintSetup } from "../../hooks/usePrinting.js";
import { useTablet } from "../../hooks/useTablet.js";
import { useTheme } from "../../hooks/useTheme.js";
import { Button, Chip, Column, Dialog, EmptyState, ListRow, Row, Text } from "../ui/index.js";

export default function ScanDialog({ onPick, onClose }) {
	const [attempt, setAttempt] = useState(0);

	return (
		<Dialog holdsList title="Find a Bluetooth printer" width={620} onClose={onClose}>
			<Scan key={attempt} onPick={onPick} onRetry={() => setAttempt(attempt + 1)} />
		</Dialog>
	);
}

function Scan({ onPick, onRetry }) {
	const { colors } = useTheme();
	const { devices, fault } = useBluetoothScan();
	const { printers } = usePrintSetup();
	if (fault) return <ScanFault fault={fault} onRetry={onRetry} />;

	return (
		<ScrollView>
			<Column gap="md">
				<Text tone="muted">
					Switch the printer on and keep it close. Only Bluetooth Low Energy printers appear here:
					Classic-only printers won’t.
				</Text>
				{devices.map((device) => (
					<ListRow
						key={device.btAddress}
						icon="bluetooth"
						title={device.name}
						detail={device.btAddress}
					>
						{printers.some(({ btAddress }) => btAddress === device.btAddress) ? (
							<Chip label="Already added" icon="checkmark" />
						) : (
							<Button
								label="Add"
								aria-label={`Add ${device.name}`}
								onPress={() => onPick(device)}
							/>
						)}
					</ListRow>
				))}
				<Row>
					<ActivityIndicator color={colors.brand} aria-label="Scanning" />
					<Text tone="muted">Looking for printers…</Text>
				</Row>
			</Column>
		</ScrollView>
	);
}

function ScanFault({ fault, onRetry }) {
	const [openSettings] = useAction(useTablet().device.openAppSettings);
	const { label, advice } = PRINT_STATUSES[fault];

	return (
		<EmptyState icon="bluetooth" title={label} message={advice}>
			<Row wrap>
				{fault === "bluetoothRefused" && (
					<Button primary label="Open system settings" onPress={openSettings} />
				)}
				<Button label="Try again" icon="refresh" onPress={onRetry} />
			</Row>
		</EmptyState>
	);
}
