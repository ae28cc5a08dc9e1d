import { useSound } from "../../hooks/useAlerts.js";
import { Banner, Button } from "../ui/index.js";

/** Only an admin can silence a tablet, but whoever finds it silent can end that. */
export default function SoundOffBanner({ inset }) {
	const [isSoundOn, setSoundOn] = useSound();
	if (isSoundOn) return null;

	return (
		<Banner inset={inset} icon="volume-mute" message="Sound is off — new orders arrive in silence">
			<Button label="Turn sound on" onPress={() => setSoundOn(true)} />
		</Banner>
	);
}
