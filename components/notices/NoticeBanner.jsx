import { ALLERGY_LOOK } from "../../constants/orderLabels.js";
import { dotted } from "../../constants/wording.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { Banner, Button, Chip, TapGuard } from "../ui/index.js";
import { keyOf, NOTICE_KINDS } from "./noticeKinds.js";

/**
 * One notice with the buttons of its kind. Children come before those.
 * @param props.guard the `useSlideGuard` of all the notices
 */
export default function NoticeBanner({ notice, guard, onOpen, children, ...bannerProps }) {
	const workspace = useWorkspace();
	const isOffline = useIsOffline();
	const { tone, icon, buttons } = NOTICE_KINDS[notice.kind];
	const offered = buttons.filter(({ isFor }) => !isFor || isFor(notice));
	const [press] = useAction(({ run, opens }) =>
		opens ? onOpen(opens, notice) : run(workspace, notice),
	);

	return (
		<Banner tone={tone} icon={icon} message={dotted(notice.title, notice.detail)} {...bannerProps}>
			{notice.chip && (
				<Chip label={notice.chip} tone="text" loud={notice.chip === ALLERGY_LOOK.label} />
			)}
			{children}
			<TapGuard among={guard} showing={keyOf(notice)}>
				{offered.map((button) => (
					<Button
						key={button.label}
						label={button.label}
						aria-label={`${button.label}: ${notice.title}`}
						disabled={button.needsServer && isOffline}
						onPress={() => press(button)}
					/>
				))}
			</TapGuard>
		</Banner>
	);
}
