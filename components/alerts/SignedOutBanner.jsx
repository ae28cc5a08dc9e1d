import { useStore } from "zustand";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { Banner, Button } from "../ui/index.js";

export default function SignedOutBanner() {
	const { signedOut } = useTablet().alerts;
	const isUnseen = useStore(signedOut, (state) => state.isUnseen);
	const hasExpired = useSession((session) => session.hasExpired);
	if (!hasExpired && !isUnseen) return null;

	return (
		<Banner inset icon="warning" message="This tablet was signed out. Sign in to get orders.">
			{isUnseen && <Button label="Got it" onPress={signedOut.acknowledge} />}
		</Banner>
	);
}
