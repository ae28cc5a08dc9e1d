import { useState } from "react";
import { StyleSheet } from "react-native";
import { useIsOffline, useMoney, useWorkspace } from "../../hooks/useWorkspace.js";
import { Button, ConfirmDialog } from "../ui/index.js";

export default function VoidDraftButton({ draft, isClosed, disabled }) {
	const { drafts } = useWorkspace();
	const money = useMoney();
	const isOffline = useIsOffline();
	const [isAsking, setIsAsking] = useState(false);

	return (
		<>
			<Button
				label="Void"
				icon="trash-outline"
				tone="danger"
				disabled={disabled}
				onPress={() => setIsAsking(true)}
				style={styles.apart}
			/>
			{isAsking && !isClosed && (
				<ConfirmDialog
					title={`Void ${draft.label}?`}
					message={`Nothing will be cooked, and ${money(draft.total)} will no longer be owed. This can’t be undone.`}
					confirmLabel="Void draft"
					disabled={isOffline}
					onConfirm={() => drafts.void(draft)}
					onClose={() => setIsAsking(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	apart: { marginRight: "auto" },
});
