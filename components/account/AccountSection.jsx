import { shortId } from "@passbell/domain/tenantSearch.js";
import { useState } from "react";
import { timezoneLabel } from "../../constants/wording.js";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { useTenant } from "../../hooks/useWorkspace.js";
import { Button, Chip, ConfirmDialog, Heading, ListRow, Page, Text } from "../ui/index.js";
import TakingOrdersRow from "./TakingOrdersRow.jsx";

const ROLE_LABELS = { staff: "Staff", admin: "Admin", operator: "Operator" };

export default function AccountSection() {
	const { device, session } = useTablet();
	const email = useSession((state) => state.email);
	const role = useSession((state) => state.role);
	const { name, timezone, currency } = useTenant();
	const id = useTenant(shortId);
	const [isConfirming, setIsConfirming] = useState(false);

	return (
		<Page>
			<Heading title="Account" />
			<ListRow
				icon="person-circle-outline"
				title={email}
				chip={<Chip label={ROLE_LABELS[role]} tone="info" />}
				detail="Signed in on this tablet"
			>
				<Button
					label="Sign out"
					icon="log-out-outline"
					tone="danger"
					onPress={() => setIsConfirming(true)}
				/>
			</ListRow>
			<ListRow
				icon="storefront-outline"
				title={name}
				detail={`Times in ${timezoneLabel(timezone)} · Amounts in ${currency} · ID ${id}`}
			/>
			<TakingOrdersRow />
			<Text size="xs" tone="muted">
				Passbell {device.appVersion}
			</Text>
			{isConfirming && (
				<ConfirmDialog
					title="Sign out?"
					message="This tablet will not ring or print until someone signs in again."
					confirmLabel="Sign out"
					onConfirm={session.signOut}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</Page>
	);
}
