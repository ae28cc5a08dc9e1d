import { useState } from "react";
import { useIsKeyboardUp } from "../../hooks/useIsKeyboardUp.js";
import { useIsWriting, useOnWriteDone } from "../../hooks/useWrites.js";
import Button from "./Button.jsx";
import ConfirmDialog from "./ConfirmDialog.jsx";
import Dialog from "./Dialog.jsx";

const UNSAVED = {
	title: "Discard changes?",
	message: "What you entered has not been saved.",
	confirmLabel: "Discard",
	cancelLabel: "Keep editing",
};

const UNCONFIRMED = {
	title: "May have been saved",
	message: "The server hasn’t answered yet. Don’t enter it again: you will be told how it ends.",
	confirmLabel: "Close the form",
	cancelLabel: "Keep waiting",
};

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
	// Try again, in the notice strip above, saves what this form could not.
	const isSaving = useIsWriting(form.unsavedSubjectId) || form.isSaving;
	useOnWriteDone(form.unsavedSubjectId, onClose);
	const [isAsking, setIsAsking] = useState(false);
	const requestClose = form.formState.isDirty || isSaving ? () => setIsAsking(true) : onClose;
	// The keyboard takes half of a landscape tablet.
	const isKeyboardUp = useIsKeyboardUp();

	const allActions = (
		<>
			{actions}
			<Button label="Go back" onPress={requestClose} />
			<Button
				primary
				label={submitLabel}
				busy={isSaving}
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
				error={!isSaving && (error || form.formError || form.fieldErrors)}
				locked={isSaving}
				isCramped={isKeyboardUp}
				onClose={requestClose}
			>
				{children}
			</Dialog>
			{isAsking && (
				<ConfirmDialog
					{...(isSaving ? UNCONFIRMED : UNSAVED)}
					onConfirm={onClose}
					onClose={() => setIsAsking(false)}
				/>
			)}
		</>
	);
}
