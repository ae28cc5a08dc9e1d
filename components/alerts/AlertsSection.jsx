import { useAction } from "../../hooks/useAction.js";
import { useSound } from "../../hooks/useAlerts.js";
import { useHasAdminRights, useTablet } from "../../hooks/useTablet.js";
import { Banner, Button, Heading, ListRow, Page, StatusLine, SwitchRow } from "../ui/index.js";
import ReadyForService from "./ReadyForService.jsx";
import SoundOffBanner from "./SoundOffBanner.jsx";

export default function AlertsSection() {
	const { alerts, device } = useTablet();
	const [playTest, isPlaying] = useAction(() => alerts.playTest());

	return (
		<Page>
			<Heading title="Alerts" />
			{!device.backgroundWork.keepsWatching && (
				<Banner
					inset
					tone="info"
					icon="information-circle"
					message="Keep Passbell open during service. An iPad can’t ring for new orders in the background."
				/>
			)}
			<SoundSetting />
			<ListRow
				icon="megaphone-outline"
				title="Check the volume"
				detail="With the sound on, you should hear the app and then a notification"
			>
				<Button primary label="Test alert" icon="play" busy={isPlaying} onPress={playTest} />
			</ListRow>
			<ReadyForService />
		</Page>
	);
}

function SoundSetting() {
	const hasAdminRights = useHasAdminRights();
	const [isSoundOn, setSoundOn] = useSound();
	if (!hasAdminRights) {
		return (
			<StatusLine inset>
				<SoundOffBanner />
			</StatusLine>
		);
	}

	return (
		<SwitchRow
			icon={isSoundOn ? "volume-high-outline" : "volume-mute-outline"}
			title="Sound"
			detail={
				isSoundOn ? "Rings until every new order is answered" : "New orders arrive in silence"
			}
			value={isSoundOn}
			onChange={setSoundOn}
		/>
	);
}
