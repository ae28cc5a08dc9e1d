import { useStore } from "zustand";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { Banner, Button } from "../ui/index.js";

export default function SignedOutBanner() {
	const { signedOut } = useTablet().alerts;
	const isUnseen = useStore(signedOut, (state) => state.isUnseen);
	const hasExpired = useSession((session) => session.hasExpired);
	const lostTenantName = useSession((session) => session.lostTenantName);
	if (!hasExpired && !lostTenantName && !isUnseen) return null;

	const message = lostTenantName
		? `This login no longer has access to ${lostTenantName}, so this tablet is not getting its orders.`
		: "This tablet was signed out. Sign in to get orders.";
	return (
		<Banner inset icon="warning" message={message}>
			{isUnseen && <Button label="Got it" onPress={signedOut.acknowledge} />}
		</Banner>
	);
}
