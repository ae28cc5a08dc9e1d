import { useChangeNotice } from "../../hooks/useChanges.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { Banner, Button, TapGuard } from "../ui/index.js";

/** All that the storefront has changed in an order, which the notice strip may cut short. */
export default function ChangedBanner({ order }) {
	const { unseenChanges } = useWorkspace();
	const notice = useChangeNotice(order.id);
	if (!notice) return null;

	return (
		<Banner inset icon="create" message={`Changed online: ${notice.detail}`}>
			<TapGuard showing={notice.id}>
				<Button label="Got it" onPress={() => unseenChanges.acknowledge(notice)} />
			</TapGuard>
		</Banner>
	);
}
