import { useStore } from "zustand";
import { useTablet } from "../../hooks/useTablet.js";
import { Banner } from "../ui/index.js";

/** Shows after a sign-out, until the server has heard of it. */
export default function UnendedLoginBanner() {
	const isUnended = useStore(useTablet().session.signOuts, ({ logins }) => logins.length > 0);
	if (!isUnended) return null;

	return (
		<Banner
			inset
			icon="hourglass"
			message="Signed out here. The login ends as soon as the server is in reach."
		/>
	);
}
