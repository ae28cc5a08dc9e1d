import { canChange, canStaffCancel } from "@passbell/domain/orders/status.js";
import { updatedElsewhere } from "../../constants/orderLabels.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, Dialog } from "../ui/index.js";

const RARE_ACTIONS = [
	{ dialog: "change", isFor: canChange, label: "Change order", icon: "create-outline" },
	{
		dialog: "cancel",
		isFor: canStaffCancel,
		label: "Cancel order",
		icon: "close-circle-outline",
		tone: "danger",
	},
];

/** @param props.onChoose is given the name of the dialog to open in its place */
export default function MoreDialog({ order, onChoose, onClose }) {
	const canWrite = useCanWrite(order.id);
	const actions = RARE_ACTIONS.filter(({ isFor }) => isFor(order));

	return (
		<Dialog
			title={`More for #${order.number}`}
			width={420}
			error={actions.length === 0 && updatedElsewhere(order)}
			onClose={onClose}
		>
			{actions.map(({ dialog, label, icon, tone }) => (
				<Button
					key={dialog}
					label={label}
					icon={icon}
					tone={tone}
					disabled={!canWrite}
					onPress={() => onChoose(dialog)}
				/>
			))}
		</Dialog>
	);
}
