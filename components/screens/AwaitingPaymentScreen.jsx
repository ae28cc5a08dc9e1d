import { useState } from "react";
import { useList } from "../../hooks/useList.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { DraftDialog, DraftGrid } from "../payments/index.js";
import { EmptyState } from "../ui/index.js";

export default function AwaitingPaymentScreen() {
	const list = useWorkspace().drafts;
	const drafts = useList(list).data;
	const [opened, setOpened] = useState(null);
	if (!drafts) return <NotLoaded list={list} what="drafts" />;

	return (
		<>
			<OutOfDateBanner list={list} what="drafts" />
			{drafts.length > 0 ? (
				<DraftGrid drafts={drafts} onOpen={setOpened} />
			) : (
				<EmptyState
					icon="wallet-outline"
					title="Nothing is awaiting payment"
					message="A checkout that has not been paid online waits here until you take the money."
				/>
			)}
			{opened && <DraftDialog draft={opened} onClose={() => setOpened(null)} />}
		</>
	);
}
