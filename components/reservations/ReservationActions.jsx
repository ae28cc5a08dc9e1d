import { isActive, stateAfterUndo } from "@passbell/domain/reservations/states.js";
import { useState } from "react";
import { MOVE_LOOKS, partyName } from "../../constants/reservationLabels.js";
import { useAction } from "../../hooks/useAction.js";
import { useOfferedStates, useReservationUndo } from "../../hooks/useReservations.js";
import { useWhen } from "../../hooks/useWhen.js";
import { useWhileMounted } from "../../hooks/useWhileMounted.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useCanWrite } from "../../hooks/useWrites.js";
import { Button, ConfirmDialog, TapGuard } from "../ui/index.js";

const QUESTIONS = {
	cancelled: { title: "Cancel this booking?", confirmLabel: "Yes, cancel it" },
	no_show: { title: "Mark as a no-show?", confirmLabel: "Yes, no-show" },
};

/** A button for each thing that can be done to a reservation. */
export default function ReservationActions({ reservation, onEdit, onDone }) {
	const { reservations } = useWorkspace();
	const when = useWhen();
	const canWrite = useCanWrite(reservation.id);
	const finish = useWhileMounted(onDone);
	const undoMove = useReservationUndo();
	const moveAndFinish = (state) => reservations.move(reservation, state).then(finish);
	const [move, isMoving] = useAction(moveAndFinish);
	const [undo, isUndoing] = useAction(() => undoMove(reservation).then(finish));
	const [stateToConfirm, setStateToConfirm] = useState(null);
	const { usualState, otherStates } = useOfferedStates(reservation);

	return (
		<TapGuard showing={reservation.state}>
			{otherStates.map((other) => (
				<Button
					key={other}
					label={MOVE_LOOKS[other].label}
					tone="danger"
					disabled={!canWrite}
					onPress={() => setStateToConfirm(other)}
				/>
			))}
			{stateAfterUndo(reservation) && (
				<Button
					label={MOVE_LOOKS[reservation.state].undoLabel}
					icon="arrow-undo"
					busy={isUndoing}
					disabled={!canWrite}
					onPress={() => undo()}
				/>
			)}
			{isActive(reservation) && (
				<Button
					label="Edit"
					icon="create-outline"
					disabled={!canWrite}
					onPress={() => onEdit(reservation)}
				/>
			)}
			{usualState && (
				<Button
					primary
					label={MOVE_LOOKS[usualState].label}
					busy={isMoving}
					disabled={!canWrite}
					onPress={() => move(usualState)}
				/>
			)}
			{otherStates.includes(stateToConfirm) && (
				<ConfirmDialog
					{...QUESTIONS[stateToConfirm]}
					message={`${partyName(reservation)} will no longer be expected at ${when(reservation.time)}.`}
					disabled={!canWrite}
					onConfirm={() => moveAndFinish(stateToConfirm)}
					onClose={() => setStateToConfirm(null)}
				/>
			)}
		</TapGuard>
	);
}
