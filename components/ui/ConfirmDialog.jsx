import { useAction } from "../../hooks/useAction.js";
import Button from "./Button.jsx";
import Dialog from "./Dialog.jsx";
import Text from "./Text.jsx";

/** Asks before something that is hard to take back. Closes once `onConfirm` has succeeded. */
export default function ConfirmDialog({
	title,
	message,
	confirmLabel,
	cancelLabel = "Go back",
	disabled,
	onConfirm,
	onClose,
}) {
	const [confirm, isConfirming] = useAction(async () => {
		await onConfirm();
		onClose();
	});

	const actions = (
		<>
			<Button label={cancelLabel} onPress={onClose} />
			<Button
				label={confirmLabel}
				tone="danger"
				busy={isConfirming}
				disabled={disabled}
				onPress={confirm}
			/>
		</>
	);

	return (
		<Dialog title={title} tone="danger" actions={actions} onClose={onClose}>
			<Text size="md">{message}</Text>
		</Dialog>
	);
}
