import { useAction } from "../../hooks/useAction.js";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { useIsOffline, useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { TenantPicker } from "../tenants/index.js";
import { Button, RingingOrder } from "../ui/index.js";

export default function TenantPickerScreen({ navigation }) {
	const workspace = useWorkspace();
	return workspace ? <FromHeader onBack={navigation.goBack} /> : <AfterSignIn />;
}

function FromHeader({ onBack }) {
	const isOffline = useIsOffline();
	const { board, isWatching } = useWorkspace();
	const name = useTenant((tenant) => tenant.name);

	return (
		<TenantPicker
			title="Switch restaurant"
			message={
				isWatching
					? `This tablet takes orders for ${name}, and stops if you switch.`
					: "Opening a restaurant only looks at it. Its own tablets go on ringing and printing."
			}
			exit={
				<>
					<RingingOrder onPress={board.highlight} />
					<Button label="Go back" icon="arrow-back" onPress={onBack} />
				</>
			}
			isOffline={isOffline}
		/>
	);
}

function AfterSignIn() {
	const email = useSession((session) => session.email);
	const [signOut] = useAction(useTablet().session.signOut);

	return (
		<TenantPicker
			title="Choose a restaurant"
			message={`Signed in as ${email}. To switch later, tap the restaurant’s name in the top bar.`}
			exit={<Button label="Sign out" icon="log-out-outline" onPress={signOut} />}
		/>
	);
}
