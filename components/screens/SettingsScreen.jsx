import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCanUseBiometrics } from "../../hooks/useLock.js";
import { useHasAdminRights } from "../../hooks/useTablet.js";
import { AccountSection, ApiUrlSection } from "../account/index.js";
import { AlertsSection } from "../alerts/index.js";
import { HoursSection } from "../hours/index.js";
import { BiometricSection } from "../lock/index.js";
import { PrintersSection } from "../printers/index.js";
import { AppearanceSection, ReceiptSection, WorkflowSection } from "../settings/index.js";
import { Sidebar } from "../ui/index.js";

const TABLET_SECTIONS = [
	{ name: "Account", icon: "person-outline", Section: AccountSection, forStaff: true },
	{ name: "Alerts", icon: "notifications-outline", Section: AlertsSection, forStaff: true },
	{ name: "Biometric unlock", icon: "finger-print", Section: BiometricSection, needsSensor: true },
	{ name: "Appearance", icon: "color-palette-outline", Section: AppearanceSection },
	{ name: "Printers", icon: "print-outline", Section: PrintersSection },
	{ name: "API URL", icon: "link-outline", Section: ApiUrlSection },
];

const RESTAURANT_SECTIONS = [
	{ name: "Opening hours", icon: "time-outline", Section: HoursSection },
	{ name: "Workflow", icon: "git-branch-outline", Section: WorkflowSection },
	{ name: "Receipt", icon: "document-text-outline", Section: ReceiptSection },
];

/** Another screen opens a section with `navigate("Settings", { section: "Printers" })`. */
export default function SettingsScreen({ navigation, route }) {
	const hasAdminRights = useHasAdminRights();
	const canUseBiometrics = useCanUseBiometrics();
	const chosen = route.params?.section ?? "Account";
	// A section that was left stays mounted, so that its unsaved changes are there on return.
	const [visited, setVisited] = useState([chosen]);
	if (!visited.includes(chosen)) setVisited([...visited, chosen]);

	const isOffered = ({ forStaff, needsSensor }) =>
		(forStaff || hasAdminRights) && (!needsSensor || canUseBiometrics);
	const groups = [
		{ title: "This tablet", entries: TABLET_SECTIONS.filter(isOffered) },
		{ title: "Restaurant", entries: RESTAURANT_SECTIONS.filter(isOffered) },
	];
	const mounted = groups
		.flatMap((group) => group.entries)
		.filter(({ name }) => visited.includes(name));
	const choose = (section) => navigation.setParams({ section });

	return (
		<View style={styles.screen}>
			<Sidebar groups={groups} chosen={chosen} onChoose={choose} />
			{mounted.map(({ name, Section }) => (
				<View key={name} style={name === chosen ? styles.section : styles.hidden}>
					<Section />
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, flexDirection: "row" },
	section: { flex: 1 },
	hidden: { display: "none" },
});
