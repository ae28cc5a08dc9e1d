import { useState } from "react";
import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../mirror/index.js";
import { DraftDialog, DraftGrid } from "../payments/index.js";
import { Notice } from "../ui/index.js";

export default function AwaitingPaymentScreen() {
	const mirror = useWorkspace().drafts;
	const drafts = useStore(mirror, ({ data }) => data);
	const [opened, setOpened] = useState(null);
	if (!drafts) return <NotLoaded mirror={mirror} what="drafts" />;

	return (
		<>
			<OutOfDateBanner mirror={mirror} what="drafts" />
			{drafts.length > 0 ? (
				<DraftGrid drafts={drafts} onOpen={setOpened} />
			) : (
				<Notice
					icon="wallet-outline"
					title="Nothing is awaiting payment"
					message="A checkout that has not been paid online waits here until you take the money."
				/>
			)}
			{opened && <DraftDialog draft={opened} onClose={() => setOpened(null)} />}
		</>
	);
}
