import { useEffect } from "react";
import { useSlideGuard } from "../../hooks/useSlideGuard.js";
import { Column, Dialog } from "../ui/index.js";
import NoticeBanner from "./NoticeBanner.jsx";
import { keyOf } from "./noticeKinds.js";

/** Every notice in full. It closes with the last one. */
export default function NoticeList({ notices, onOpen, onClose }) {
	const guard = useSlideGuard(notices.map(keyOf));

	useEffect(() => {
		if (notices.length === 0) onClose();
	}, [notices, onClose]);

	return (
		<Dialog title="Notices" width={800} onClose={onClose}>
			<Column gap="sm">
				{notices.map((notice) => (
					<NoticeBanner inset key={keyOf(notice)} notice={notice} guard={guard} onOpen={onOpen} />
				))}
			</Column>
		</Dialog>
	);
}
