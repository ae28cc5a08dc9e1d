import { useSound } from "../../hooks/useAlerts.js";
import { Status } from "../ui/index.js";

/** Only an admin can silence a tablet, but whoever finds it silent can end that. */
export default function SoundOffBanner() {
	const [isSoundOn, setSoundOn] = useSound();
	if (isSoundOn) return null;

	return (
		<Status
			icon="volume-mute"
			message="Sound is off — new orders arrive in silence"
			action="Turn sound on"
			onPress={() => setSoundOn(true)}
		/>
	);
}
