import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import { useAction } from "../../hooks/useAction.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useLock } from "../../hooks/useLock.js";
import { useTablet } from "../../hooks/useTablet.js";
import { WelcomePage } from "../account/index.js";
import { PrintWarnings } from "../printers/index.js";
import { Button, Column, FormError, Text } from "../ui/index.js";

export default function LockScreen() {
	const { alerts, current, session } = useTablet();
	const workspace = useStore(current, (state) => state.workspace);
	const hasFailed = useLock((lock) => lock.hasFailed);
	const [unlock] = useAction(() => alerts.lock.unlock());
	const [signOut] = useAction(() => session.signOut());

	// Neither the keyboard nor the back button may reach a form that waits behind the lock.
	useEffect(() => Keyboard.dismiss(), []);
	useBackButton(() => {});

	return (
		<WelcomePage title="Locked" message="Orders still ring and print while Passbell is locked.">
			{workspace && <PrintWarnings workspace={workspace} />}
			{hasFailed && <FormError message="Not unlocked. Try again, or sign in with your password." />}
			<Button primary label="Unlock" icon="finger-print" onPress={unlock} />
			<Column>
				<Button label="Sign in again" onPress={signOut} />
				<Text size="xs" tone="muted">
					This signs the tablet out, so nothing rings until you sign in.
				</Text>
			</Column>
		</WelcomePage>
	);
}
