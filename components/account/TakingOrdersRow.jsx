import { alwaysWatches } from "@passbell/domain/roles.js";
import { useState } from "react";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { Button, ConfirmDialog, ListRow } from "../ui/index.js";

/** An operator's way back from Take orders on this tablet. */
export default function TakingOrdersRow() {
	const { session } = useTablet();
	const canStop = useSession(({ role, isWatching }) => isWatching && !alwaysWatches(role));
	const [isConfirming, setIsConfirming] = useState(false);
	if (!canStop) return null;

	return (
		<>
			<ListRow
				icon="notifications-outline"
				title="This tablet takes orders"
				detail="It rings, prints and counts as watching"
			>
				<Button label="Only look" icon="eye-outline" onPress={() => setIsConfirming(true)} />
			</ListRow>
			{isConfirming && (
				<ConfirmDialog
					title="Stop taking orders on this tablet?"
					message="It will no longer ring or print. Unless another tablet is on, nobody will be watching for orders."
					confirmLabel="Stop and only look"
					onConfirm={() => session.setWatching(false)}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
