import { useState } from "react";
import { useIsKeyboardUp } from "../../hooks/useIsKeyboardUp.js";
import Button from "./Button.jsx";
import ConfirmDialog from "./ConfirmDialog.jsx";
import Dialog from "./Dialog.jsx";

/**
 * A dialog around a form from `useYupForm`. It asks before throwing away what was typed.
 * @param props.actions further buttons, shown before the two that every form has
 */
export default function FormDialog({
	form,
	submitLabel,
	disabled,
	actions,
	error,
	onClose,
	children,
	...dialogProps
}) {
	const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
	const requestClose = form.formState.isDirty ? () => setIsAskingToDiscard(true) : onClose;
	// The keyboard takes half of a landscape tablet.
	const isKeyboardUp = useIsKeyboardUp();

	const allActions = (
		<>
			{actions}
			<Button label="Go back" onPress={requestClose} />
			<Button
				primary
				label={submitLabel}
				busy={form.isSaving}
				disabled={disabled}
				onPress={form.submit}
			/>
		</>
	);

	return (
		<>
			<Dialog
				{...dialogProps}
				actions={allActions}
				error={error || form.formError || form.fieldErrors}
				locked={form.isSaving}
				isCramped={isKeyboardUp}
				onClose={requestClose}
			>
				{children}
			</Dialog>
			{isAskingToDiscard && (
				<ConfirmDialog
					title="Discard changes?"
					message="What you entered has not been saved."
					confirmLabel="Discard"
					cancelLabel="Keep editing"
					onConfirm={onClose}
					onClose={() => setIsAskingToDiscard(false)}
				/>
			)}
		</>
	);
}
