import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { dotted, timezoneLabel } from "../../constants/wording.js";
import { useAction } from "../../hooks/useAction.js";
import { useSession, useTablet } from "../../hooks/useTablet.js";
import { Chip, Icon, ListRow, Tappable } from "../ui/index.js";

function TenantRow({ tenant: { id, name, timezone, currency }, canSwitch }) {
	const navigation = useNavigation();
	const { session } = useTablet();
	const isCurrent = useSession(({ tenantId }) => tenantId === id);
	const [switchHere] = useAction(() => session.chooseTenant(id));
	const backToOrders = () => navigation.popTo("Main", { screen: "Orders" });

	return (
		<Tappable
			aria-label={isCurrent ? `${name}, current` : name}
			disabled={!isCurrent && !canSwitch}
			onPress={isCurrent ? backToOrders : switchHere}
		>
			<ListRow
				icon="storefront-outline"
				title={name}
				chip={isCurrent && <Chip label="Current" icon="checkmark" tone="success" />}
				detail={dotted(timezoneLabel(timezone), currency)}
			>
				<Icon name="chevron-forward" tone="muted" />
			</ListRow>
		</Tappable>
	);
}

export default memo(TenantRow);
