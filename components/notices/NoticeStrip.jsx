import { useState } from "react";
import { useStore } from "zustand";
import { dotted } from "../../constants/wording.js";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useHasRoom } from "../../hooks/useTheme.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { AboveDialogs, Button } from "../ui/index.js";
import NoticeBanner from "./NoticeBanner.jsx";
import { keyOf, worstFirst } from "./noticeKinds.js";
import NoticeList from "./NoticeList.jsx";

const LINES = 2;
// Generous widths, so that a notice that may be cut short can always be opened.
const BESIDE_WORDS = 480;
const CHARACTER = 10;

/** All that must be acknowledged: it shows the worst, counts the rest and opens to a list. */
export default function NoticeStrip() {
	const notices = worstFirst(useStore(useWorkspace().notices, (state) => state.notices));
	const guard = useSlideGuard(notices.map(keyOf));
	const [opened, setOpened] = useState(null);
	const open = (Dialog, notice) => setOpened({ Dialog, notice });
	const [worst, ...others] = notices;
	const { length } = dotted(worst?.title, worst?.detail);
	const isWhole = useHasRoom(BESIDE_WORDS + (length * CHARACTER) / LINES);

	return (
		<>
			{worst && (
				<AboveDialogs disabled={opened?.Dialog === NoticeList}>
					<NoticeBanner
						key={keyOf(worst)}
						notice={worst}
						numberOfLines={LINES}
						guard={guard}
						onOpen={open}
					>
						{(others.length > 0 || !isWhole) && (
							<Button
								icon="list"
								label={others.length === 0 ? "Show in full" : `${others.length} more`}
								onPress={() => open(NoticeList)}
							/>
						)}
					</NoticeBanner>
				</AboveDialogs>
			)}
			{opened && (
				<opened.Dialog
					notice={opened.notice}
					notices={notices}
					onOpen={open}
					onClose={() => setOpened(null)}
				/>
			)}
		</>
	);
}
