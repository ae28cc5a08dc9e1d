import { useState } from "react";
import { useStore } from "zustand";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { AboveDialogs, Button } from "../ui/index.js";
import NoticeBanner from "./NoticeBanner.jsx";
import { keyOf, worstFirst } from "./noticeKinds.js";
import NoticeList from "./NoticeList.jsx";

/** All that must be acknowledged: it shows the worst, counts the rest and opens to a list. */
export default function NoticeStrip() {
	const notices = worstFirst(useStore(useWorkspace().notices, (state) => state.notices));
	const guard = useSlideGuard(notices.map(keyOf));
	const [opened, setOpened] = useState(null);
	const open = (Dialog, notice) => setOpened({ Dialog, notice });
	const [worst, ...others] = notices;

	return (
		<>
			{worst && (
				<AboveDialogs disabled={opened?.Dialog === NoticeList}>
					<NoticeBanner
						key={keyOf(worst)}
						notice={worst}
						numberOfLines={2}
						guard={guard}
						onOpen={open}
					>
						<Button
							icon="list"
							label={others.length === 0 ? "Show in full" : `${others.length} more`}
							onPress={() => open(NoticeList)}
						/>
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
