import { asksAboutPayment } from "@passbell/domain/orders/balance.js";
import { isHeld, nextStatus } from "@passbell/domain/orders/status.js";
import { moveLabel, STATUS_LOOKS } from "../../constants/orderLabels.js";
import { useAction } from "../../hooks/useAction.js";
import { useChosenPrepMinutes } from "../../hooks/useBoard.js";
import { useToast } from "../../hooks/useToast.js";
import { useTenant, useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button } from "../ui/index.js";
import StartNowButton from "./StartNowButton.jsx";

/** Moves an order one step along its path. `short` is for a narrow card. */
export default function NextStepButton({ order, short = false, ...buttonProps }) {
	const { orderActions, board } = useWorkspace();
	const status = useTenant((tenant) => nextStatus(order, tenant.workflow));
	const canWrite = useCanWrite(order.id);
	const prepMinutes = useChosenPrepMinutes(order);
	const toast = useToast();
	const [move] = useAction(async () => {
		const moved = await orderActions.move(order, { status, prepMinutes });
		if (moved?.heldUntil) toast("success", `#${order.number} waits in Later`);
	});
	if (isHeld(order)) return <StartNowButton order={order} {...buttonProps} />;
	if (!status) return null;

	function handlePress() {
		if (asksAboutPayment(order, status)) board.askAboutPayment(order.id, status);
		else move();
	}

	const label = moveLabel(order.type, status);
	return (
		<Button
			label={short && status === "preparing" ? "Start" : label}
			aria-label={`${label} order ${order.number}`}
			primary={order.status === "new"}
			tone={status === "completed" ? "text" : STATUS_LOOKS[order.status].tone}
			disabled={!canWrite}
			onPress={handlePress}
			{...buttonProps}
		/>
	);
}
