import { useAction } from "../../hooks/useAction.js";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { useToast } from "../../hooks/useToast.js";
import { Heading, Page, SwitchRow, Text } from "../ui/index.js";

export default function BiometricSection() {
	const { lock } = useTablet().alerts;
	const toast = useToast();
	const isEnabled = useSession((session) => session.biometricEnabled);
	const [setEnabled] = useAction(async (shouldEnable) => {
		const hasChanged = await lock.setEnabled(shouldEnable);
		if (!hasChanged) toast("warning", "Biometric unlock is still off");
	});

	return (
		<Page>
			<Heading title="Biometric unlock" />
			<SwitchRow
				icon="finger-print"
				title="Unlock with fingerprint or face"
				detail="Passbell locks whenever it leaves the screen. Orders still ring and print."
				value={isEnabled}
				onChange={setEnabled}
			/>
			<Text tone="muted">
				Any fingerprint or face saved on this tablet unlocks Passbell, and so does the tablet’s PIN.
			</Text>
		</Page>
	);
}
