import { useState } from "react";
import { useList } from "../../hooks/useList.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { NotLoaded, OutOfDateBanner } from "../lists/index.js";
import { OrderDetail } from "../orders/index.js";
import { DraftDialog, PaymentFigures, PaymentGrid } from "../payments/index.js";
import { EmptyState } from "../ui/index.js";

export default function AwaitingPaymentScreen() {
	const { drafts, outstanding } = useWorkspace();
	const [draft, setDraft] = useState(null);
	const [order, setOrder] = useState(null);

	return (
		<>
			<OutOfDateBanner list={drafts} what="drafts" />
			<OutOfDateBanner list={outstanding} what="unpaid orders" />
			<Awaiting onOpenDraft={setDraft} onOpenOrder={setOrder} />
			{draft && <DraftDialog draft={draft} onClose={() => setDraft(null)} />}
			{order && <OrderDetail orderId={order.id} pastOrder={order} onClose={() => setOrder(null)} />}
		</>
	);
}

function Awaiting(gridProps) {
	const workspace = useWorkspace();
	const drafts = useList(workspace.drafts).data;
	const outstanding = useList(workspace.outstanding).data;

	if (!drafts) return <NotLoaded list={workspace.drafts} what="drafts" />;
	if (drafts.length > 0 || outstanding?.orders.length > 0) {
		return (
			<>
				<PaymentFigures drafts={drafts} outstanding={outstanding} />
				<PaymentGrid drafts={drafts} outstanding={outstanding} {...gridProps} />
			</>
		);
	}
	if (!outstanding) return <NotLoaded list={workspace.outstanding} what="unpaid orders" />;
	return (
		<EmptyState
			icon="wallet-outline"
			title="Nothing is awaiting payment"
			message="Checkouts to pay at the till, orders that left unpaid and refunds to make all wait here."
		/>
	);
}
